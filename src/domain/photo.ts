import * as z from 'zod/mini';

export const photoSchema = z.object({
  photoId: z.string(),
  /** A 150 px square. */
  thumbUrl: z.string(),
  /** About 500 px on the long side. */
  mediumUrl: z.string(),
  largeUrl: z.string(),
  /** Empty for an untitled photo. */
  title: z.string(),
  /** The photographer's display name. */
  owner: z.string(),
  license: z.nullable(z.object({ name: z.string(), url: z.string() })),
  pageUrl: z.string(),
});

export type Photo = z.infer<typeof photoSchema>;
