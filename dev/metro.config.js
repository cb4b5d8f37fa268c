const { readFile } = require('node:fs/promises');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.dirname(__dirname);
const dataDirectory = path.join(repositoryRoot, 'src/assets/data');

/** Served at `/bundled/<file name>`. The phone also keeps these files outside the JavaScript bundle. */
const BUNDLED_FILES = [
  ...['meta.json', 'outlines.json', 'sites.json', 'towns.json'].map((name) => path.join(dataDirectory, name)),
  path.join(repositoryRoot, 'src/assets/fonts/Comfortaa-Bold.ttf'),
  require.resolve('sql.js/dist/sql-wasm-browser.wasm'),
];

const CONTENT_TYPES = { '.json': 'application/json', '.ttf': 'font/ttf', '.wasm': 'application/wasm' };

function serveBundledFiles(metroMiddleware) {
  return (request, response, next) => {
    const filePath = BUNDLED_FILES.find((file) => request.url === `/bundled/${path.basename(file)}`);
    if (!filePath) return metroMiddleware(request, response, next);
    readFile(filePath).then((content) => {
      response.writeHead(200, { 'Content-Type': CONTENT_TYPES[path.extname(filePath)] }).end(content);
    }, next);
  };
}

const config = getDefaultConfig(__dirname);
config.watchFolders = ['src', 'node_modules'].map((name) => path.join(repositoryRoot, name));
config.server.enhanceMiddleware = serveBundledFiles;

module.exports = config;
