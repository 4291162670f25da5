import { ddl } from './ddl';

export default ddl(``);
