export { PersonLayout as default } from '../../../../features/circle/person-layout';
