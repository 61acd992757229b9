import { PersonLayout } from '../../../../features/circle/person-layout';

export default PersonLayout;
