import { writeFileSync } from 'node:fs';

import { collectLicenses } from './collectLicenses';

writeFileSync('src/constants/licenses.json', `${JSON.stringify(collectLicenses(process.cwd()), null, 2)}\n`);
