// Not lazy: Cards must open at once, and without a request for its script.
import { CardsScreen } from '../../features/cards/cards-screen';

export default CardsScreen;
