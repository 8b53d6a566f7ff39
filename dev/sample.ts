import { mkdirSync, writeFileSync } from 'node:fs';
import { exportOf } from './samples/exportOf';
import { plantUnderWay } from './samples/project';
import { demoValuations } from './samples/valuations';

const PATH = 'dist/sample-library.json';

void exportOf([plantUnderWay(), ...demoValuations(0)]).then((bytes) => {
  mkdirSync('dist', { recursive: true });
  writeFileSync(PATH, bytes);
  console.log(`Wrote ${PATH}. Open it with Import in the app.`);
});
