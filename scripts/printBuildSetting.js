// Prints the variable named by the first argument, from the environment or else from .env.
// Gradle and Xcode run this, because neither reads .env itself.
const { existsSync } = require('node:fs');
const path = require('node:path');

const environmentPath = path.join(__dirname, '..', '.env');
if (existsSync(environmentPath)) process.loadEnvFile(environmentPath);

process.stdout.write(process.env[process.argv[2]] ?? '');
