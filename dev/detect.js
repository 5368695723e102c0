/** `npm run detect -- CASES OUT` runs the plan detector on a directory of cases. docs/detection.md gives the formats. */
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { detectImage } from './detect/detectImage.js';
import { readImage } from './detect/images.js';

const IMAGE_NAMES = ['plan.png', 'plan.jpg'];

const detectCase = caseDirectory => {
  const imagePath = IMAGE_NAMES.map(name => join(caseDirectory, name)).find(
    existsSync,
  );
  if (!imagePath) {
    throw new Error(`No ${IMAGE_NAMES.join(' or ')}`);
  }
  const { crop, metresPerPixel } = JSON.parse(
    readFileSync(join(caseDirectory, 'truth.json'), 'utf8'),
  );
  return detectImage(readImage(imagePath), { crop, metresPerPixel });
};

const [casesDirectory, outputDirectory] = process.argv.slice(2);
if (!outputDirectory || !existsSync(casesDirectory)) {
  console.error(
    'Usage: npm run detect -- CASES OUT (CASES holds one directory a case)',
  );
  process.exit(2);
}

mkdirSync(outputDirectory, { recursive: true });
const caseNames = readdirSync(casesDirectory).filter(name =>
  existsSync(join(casesDirectory, name, 'truth.json')),
);
for (const name of caseNames) {
  try {
    const result = detectCase(join(casesDirectory, name));
    writeFileSync(
      join(outputDirectory, `${name}.json`),
      JSON.stringify(result),
    );
    console.log(
      `${name}: ${result.walls.length} walls, ${result.openings.length} openings, ${result.rooms.length} rooms`,
    );
  } catch (error) {
    console.error(`${name}: ${error.message}`);
    process.exitCode = 1;
  }
}
