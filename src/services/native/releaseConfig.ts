import type {FirebaseOptions} from 'firebase/app';
import {z} from 'zod';

function createVariableSchema(
  pattern: RegExp,
  description: string,
): z.ZodString {
  return z.string('is not set').regex(pattern, `is not ${description}`);
}

const environmentSchema = z.object({
  FIREBASE_API_KEY: createVariableSchema(/^[\w.-]{20,}$/, 'an API key'),
  FIREBASE_APP_ID: createVariableSchema(/^\d+:\d+:web:\w+$/, 'a web app id'),
  // Firebase reserves the `demo-` prefix for the emulators.
  FIREBASE_PROJECT_ID: createVariableSchema(
    /^(?!demo-)[a-z][a-z\d-]{5,29}$/,
    'the id of a real project',
  ),
  YANDEX_MAPKIT_API_KEY: z.guid('is not a MapKit key').optional(),
});

interface ReleaseConfig {
  firebaseOptions: FirebaseOptions;
  yandexApiKey: string | null;
}

/** Throws an error that names every missing or malformed variable. */
export function parseReleaseConfig(
  environment: Record<string, string | undefined>,
): ReleaseConfig {
  const {data, error} = environmentSchema.safeParse(environment);
  if (error) {
    const issueMessages = error.issues.map(
      issue => `${issue.path.join('.')} ${issue.message}`,
    );
    throw new Error(
      `Invalid .env: ${issueMessages.join('; ')}. See .env.example.`,
    );
  }
  return {
    firebaseOptions: {
      apiKey: data.FIREBASE_API_KEY,
      appId: data.FIREBASE_APP_ID,
      projectId: data.FIREBASE_PROJECT_ID,
    },
    yandexApiKey: data.YANDEX_MAPKIT_API_KEY ?? null,
  };
}
