// Saves every screen, then joins a few into the README's picture.
import { execFileSync } from 'node:child_process';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = 'test-results/screens';
const README_SCREENS = [
  'home',
  'loan-schedule',
  'loan-quote',
  'pay',
  'payment-transfer',
];

execFileSync('playwright', ['test', 'tests/screens'], {
  stdio: 'inherit',
  env: { ...process.env, SCREENSHOT_DIRECTORY: OUTPUT_DIRECTORY },
});

await sharp(
  README_SCREENS.map((name) => `${OUTPUT_DIRECTORY}/390/${name}.png`),
  { join: { across: README_SCREENS.length, shim: 16, background: '#000000' } }
)
  .png({ palette: true })
  .toFile('../docs/screens.png');
