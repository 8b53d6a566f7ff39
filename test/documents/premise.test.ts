import { read, utils } from 'xlsx';
import { SAMPLE_APPRAISER } from '../../dev/samples/valuations';
import { buildProjectWorkbook } from '../../src/documents/workbook/project/buildProjectWorkbook';
import { english, machineShop } from '../support/cases';
import { projectReport } from '../support/reportedProjects';

test.each([
  ['inUse', 'Installed and in use', 'valued as installed and in use'],
  ['removal', 'For removal', 'valued for removal'],
])('the cover, the scope and the workbook state the premise %s', async (premise, name, scope) => {
  const project = { ...machineShop, premise };
  expect(projectReport(project)).toMatch(new RegExp(`${name}[^]*${scope}`));
  const { Summary } = read(await buildProjectWorkbook(project, SAMPLE_APPRAISER, english)).Sheets;
  expect(utils.sheet_to_csv(Summary)).toContain(name);
});
