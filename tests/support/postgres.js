import { createScratchDatabase } from '../../dev/scratchDatabase';

/**
 * Gives a test file a PostgreSQL database of its own. Its `url` and `name` are set
 * once it starts.
 */
export default function withDatabase() {
  const database = {};
  beforeAll(async () => void Object.assign(database, await createScratchDatabase()));
  afterAll(() => database.drop?.());
  return database;
}
