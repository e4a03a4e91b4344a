import { migrateDatabase } from '@chamberline/server/database/migrate';
import { createEmptyDatabase } from './test-databases';

export default async function createTemplateDatabase() {
  const template = await createEmptyDatabase();
  await migrateDatabase(template.url);
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
