import { execSync } from 'node:child_process';

/** These tests run the very file that `npm start` does. */
export default function buildServer() {
  execSync('npm run build -w @fleet/server');
}
