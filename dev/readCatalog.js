// Shows how the app would read a shopkeeper's product list: node dev/readCatalog.js FILE

import createWording from '../src/locales/createWording.js';
import { guessColumns } from '../src/rules/catalog/columns.js';
import planImport, { explainProblem, newProductValues } from '../src/rules/catalog/planImport.js';
import readTable from '../src/rules/catalog/readTable.js';
import Refusal from '../src/rules/Refusal.js';
import diskFile from './standIns/diskFile.js';

const english = createWording('en', 'PKR');

async function readCatalog(path) {
  if (!path) throw new Error('Usage: node dev/readCatalog.js FILE');
  const table = await readTable(diskFile(path));
  const rows = planImport(table, guessColumns(table.headings), []);
  return {
    products: rows.filter((row) => row.listed).map((row) => newProductValues(row.listed)),
    problems: rows
      .filter((row) => row.problem)
      .map(({ line, problem }) => ({ line, message: explainProblem(english, problem) })),
  };
}

try {
  console.log(JSON.stringify(await readCatalog(process.argv[2]), null, 2));
} catch (error) {
  console.error(error instanceof Refusal ? english.explain(error) : error.message);
  process.exitCode = 1;
}
