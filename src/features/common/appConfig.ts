import { z } from 'zod';

const settingSchema = z.string().trim().min(1);
const httpsUrlSchema = z.url({ protocol: /^https$/ }).transform((url) => url.replace(/\/+$/, ''));

const appConfigSchema = z.object({
  firebase: z.object({ apiKey: settingSchema, projectId: settingSchema, appId: settingSchema }),
  mediaBaseUrl: httpsUrlSchema,
  // Both platforms claim links by host, and the app's paths start at its root.
  websiteUrl: httpsUrlSchema.pipe(z.string().regex(/^https:\/\/[^/?#]+$/)),
});

export type AppConfig = z.infer<typeof appConfigSchema>;

/** Parses `rahle.config.json`, naming every setting that is missing or invalid. */
export function parseAppConfig(config: unknown): AppConfig {
  const result = appConfigSchema.safeParse(config);
  if (!result.success) {
    const settingNames = result.error.issues.map((issue) => issue.path.join('.')).join(', ');
    throw new Error(`rahle.config.json has missing or invalid settings: ${settingNames}`);
  }
  return result.data;
}
