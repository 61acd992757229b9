// Not lazy: Cards must open at once, and without a request for its script.
export { CardsScreen as default } from '../../features/cards/cards-screen';
