import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: './repositories/schema/index.ts',
  out: './repositories/migrations',
});
