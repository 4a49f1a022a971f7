import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/api/schema';

import { runCommand } from '../scripts/backend';

export type Api = Client<paths>;

/** Every test login has this password. */
export const TEST_PASSWORD = 'fallbuch-test-2027';

/** A typed client that throws for any status but 2xx. */
function createApi(apiUrl: string, bearerToken?: string): Api {
  const api = createClient<paths>({
    baseUrl: apiUrl,
    headers: bearerToken ? { Authorization: `Bearer ${bearerToken}` } : {},
  });
  api.use({
    async onResponse({ request, response }) {
      if (!response.ok) throw new Error(`${request.method} ${request.url} answered ${await response.text()}`);
    },
  });
  return api;
}

/** The options of an operation whose path has `{id}`. */
export function withId(id: string) {
  return { params: { path: { id } } };
}

/** Returns the client of the new organisation's web platform. */
export async function createOrganisation(
  apiUrl: string,
  databaseUrl: string,
  code: string,
  name: string,
): Promise<Api> {
  const output = await runCommand(
    { DATABASE_URL: databaseUrl },
    'create-organisation',
    '--code',
    code,
    '--name',
    name,
    '--federal-state',
    'HE',
  );
  return createApi(apiUrl, JSON.parse(output).apiKey);
}

export async function signInToApi(
  apiUrl: string,
  organisationCode: string,
  username: string,
): Promise<{ api: Api; accessToken: string }> {
  const body = { organisationCode, username, password: TEST_PASSWORD, deviceName: 'Pixel 9' };
  const { accessToken } = (await createApi(apiUrl).POST('/auth/login', { body })).data!;
  return { api: createApi(apiUrl, accessToken), accessToken };
}
