import { areas } from '../src/areas.ts';
import { describeApi } from './describe-api.ts';
import { writeGeneratedFile } from './generated-file.ts';

const endpoints = areas.flatMap((area) => area.routes.map((route) => route.endpoint));

await writeGeneratedFile('docs/api-reference.md', describeApi(endpoints));
