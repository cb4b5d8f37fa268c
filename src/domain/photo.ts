import * as z from 'zod/mini';

export const photoSchema = z.object({
  photoId: z.string(),
  /** A 150 px square. */
  thumbUrl: z.string(),
  /** 500 or 640 px on the long side. */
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

/** Flickr's terms require this exact text. */
export const FLICKR_NOTICE =
  'This product uses the Flickr API but is not endorsed or certified by SmugMug, Inc.';

export function getPhotoTitle({ title }: Photo): string {
  return title || 'Untitled';
}

export function getPhotoLabel(photo: Photo): string {
  return `${getPhotoTitle(photo)}, photo by ${photo.owner}`;
}
