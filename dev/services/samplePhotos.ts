import type { Coordinate } from '../../src/domain/geo';
import type { Photo } from '../../src/domain/photo';
import { createRandom, type Random } from './createRandom';

const WIDTH = 1024;
const HEIGHT = 768;

/** `ridges` runs from the farthest to the nearest. */
const SCENES = [
  {
    title: 'Morning ridges',
    sky: ['#8EC5DB', '#FCE9C8'],
    sun: '#FFF8E1',
    ridges: ['#A9C4CB', '#7BA3A8', '#4B7D78', '#24504A'],
    hasPines: true,
  },
  {
    title: 'Canyon sunset',
    sky: ['#5B4B8A', '#F9B26B'],
    sun: '#FFE7B0',
    ridges: ['#D98664', '#B55F4B', '#843F3A', '#4A2530'],
    hasPines: false,
  },
  {
    title: 'Meadow at noon',
    sky: ['#5FA8DD', '#D9EFF5'],
    sun: '#FFFFFF',
    ridges: ['#93AFC9', '#7FA88A', '#6B9A57', '#3F6F3D'],
    hasPines: true,
  },
  {
    title: 'Moonrise over camp',
    sky: ['#101C3A', '#41598A'],
    sun: '#F3EFD8',
    ridges: ['#3A4C78', '#2A3960', '#1B2646', '#0D142B'],
    hasPines: true,
  },
  {
    title: 'Desert light',
    sky: ['#7FC4CF', '#FBEBC9'],
    sun: '#FFFBEA',
    ridges: ['#E8BE93', '#D99C6B', '#BE7749', '#8C4F31'],
    hasPines: false,
  },
  {
    title: 'First snow',
    sky: ['#9FB4D4', '#F7DDE0'],
    sun: '#FFF6F0',
    ridges: ['#F4F6FB', '#C3CFE4', '#8397B8', '#3C5273'],
    hasPines: true,
  },
  {
    title: 'Fall color',
    sky: ['#79B4C9', '#F8E7BF'],
    sun: '#FFF9E3',
    ridges: ['#B5B3B0', '#D9AE52', '#B9772F', '#5C4A26'],
    hasPines: true,
  },
] as const;

function drawRidge(random: Random, color: string, depthIndex: number): string {
  const vertexCount = 12 - depthIndex * 2;
  const baseY = 370 + depthIndex * 105;
  const relief = 130 - depthIndex * 30;
  const vertices = Array.from({ length: vertexCount + 1 }, (_, index) => {
    const y = baseY - random.getNumber(0.4, 1) * relief * (index % 2 === 0 ? -0.2 : 1);
    return `${Math.round((index * WIDTH) / vertexCount)},${Math.round(y)}`;
  });
  return `<polygon fill="${color}" points="0,${HEIGHT} ${vertices.join(' ')} ${WIDTH},${HEIGHT}"/>`;
}

function drawPine(random: Random, color: string): string {
  const transform = `translate(${random.getNumber(0, WIDTH).toFixed()} 720) scale(${random.getNumber(1, 2.4).toFixed(2)})`;
  return `<path fill="${color}" transform="${transform}" d="M0-110l16 36h-8l17 34h-9l18 40h-68l18-40h-9l17-34h-8z"/>`;
}

function drawLandscape(random: Random, { sky, sun, ridges, hasPines }: (typeof SCENES)[number]): string {
  const shapes = [
    `<linearGradient id="sky" x2="0" y2=".6"><stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/></linearGradient>`,
    `<rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>`,
    `<circle cx="${random.getNumber(250, 780).toFixed()}" cy="${random.getNumber(130, 260).toFixed()}" r="54" fill="${sun}"/>`,
    ...ridges.map((color, depthIndex) => drawRidge(random, color, depthIndex)),
    ...Array.from({ length: hasPines ? 7 : 0 }, () => drawPine(random, ridges[3])),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">${shapes.join('')}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export function createSamplePhotos(coordinate: Coordinate, photoCount: number): Photo[] {
  const random = createRandom(coordinate, 4);
  const firstSceneIndex = Math.floor(random.getNumber(0, SCENES.length));
  return Array.from({ length: photoCount }, (_, index) => {
    const scene = SCENES[(firstSceneIndex + index) % SCENES.length] ?? SCENES[0];
    const url = drawLandscape(random, scene);
    return {
      photoId: `sample-${index}`,
      thumbUrl: url,
      mediumUrl: url,
      largeUrl: url,
      title: scene.title,
      owner: 'Sample drawing',
      license: { name: 'CC0 1.0', url: 'https://creativecommons.org/publicdomain/zero/1.0/' },
      pageUrl: 'https://www.flickr.com/',
    };
  });
}

/** Gives every second photo an image that cannot be decoded. */
export function corruptAlternateImages(photos: Photo[]): Photo[] {
  const url = 'data:image/jpeg;base64,AAAA';
  return photos.map((photo, index) =>
    index % 2 === 0 ? { ...photo, thumbUrl: url, mediumUrl: url, largeUrl: url } : photo,
  );
}
