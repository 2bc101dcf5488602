// Usage: run.ts [<feature>[/<part of a scenario's name>] ...]. With no argument, it runs everything.
import '@/test/support/setupEnvironment';

import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { startPreview, type Preview } from '@/test/support/browser/preview';
import { runCleanups } from '@/test/support/cleanups';

import { writeContactSheets } from './contactSheets';
import { createStage, type Stage } from './stage';

const OUTPUT_DIRECTORY = path.resolve('dist/screenshots');
const SCENARIOS_DIRECTORY = path.join(__dirname, 'scenarios');

type Scenario = (stage: Stage) => Promise<void>;

async function runScenario(preview: Preview, directory: string, name: string, scenario: Scenario) {
  const stage = createStage(preview, directory);
  const failures = [];
  try {
    await scenario(stage);
  } catch (error) {
    failures.push(error.stack);
    await stage.saveFailure(name);
  }
  const problems = [...failures, ...(await stage.finish())];
  await runCleanups();
  console.log(
    [
      `${problems.length === 0 ? 'ok  ' : 'FAIL'} ${path.basename(directory)}/${name}`,
      ...problems,
    ].join('\n  '),
  );
  return problems.length;
}

/** Every export of `scenarios/<feature>.ts` is a scenario. */
async function runFeature(preview: Preview, selector: string) {
  const [feature, nameFilter = ''] = selector.split('/');
  const directory = path.join(OUTPUT_DIRECTORY, feature);
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });

  const scenarios = await import(path.join(SCENARIOS_DIRECTORY, `${feature}.ts`));
  let problemCount = 0;
  for (const [name, scenario] of Object.entries(scenarios)) {
    if (typeof scenario !== 'function' || !name.includes(nameFilter)) continue;
    problemCount += await runScenario(preview, directory, name, scenario as Scenario);
  }
  return {
    problemCount,
    imageCount: await writeContactSheets(preview.browser, OUTPUT_DIRECTORY, feature),
  };
}

async function main() {
  let selectors = process.argv.slice(2);
  if (selectors.length === 0) {
    await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
    selectors = (await readdir(SCENARIOS_DIRECTORY)).map((fileName) => path.parse(fileName).name);
  }
  const preview = await startPreview();
  const totals = { imageCount: 0, problemCount: 0 };
  try {
    for (const selector of selectors) {
      const { imageCount, problemCount } = await runFeature(preview, selector);
      totals.imageCount += imageCount;
      totals.problemCount += problemCount;
    }
  } finally {
    await preview.stop();
  }
  console.log(
    `${totals.imageCount} images in ${OUTPUT_DIRECTORY}, ${totals.problemCount} problems`,
  );
  process.exit(totals.problemCount === 0 ? 0 : 1);
}

void main();
