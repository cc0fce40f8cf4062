import { writeFileSync } from 'node:fs';
import { RULES_PAGE, rulesPage } from './rulesPage';

writeFileSync(RULES_PAGE, await rulesPage());
