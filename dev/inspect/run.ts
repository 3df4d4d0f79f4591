import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { createInterface } from 'node:readline';

// `npm run -s inspect -- JOB` answers one JSON request a line with the app's own code.

interface InspectJob {
  answerRequest: (request: unknown) => unknown;
}

const JOBS_DIRECTORY = join(__dirname, 'jobs');

async function runJob(jobName: string, file: string | undefined): Promise<void> {
  const jobNames = readdirSync(JOBS_DIRECTORY).map((name) => basename(name, '.ts'));
  if (!jobNames.includes(jobName)) {
    console.error(`Usage: npm run -s inspect -- ${jobNames.join('|')} [FILE]`);
    process.exitCode = 2;
    return;
  }
  const job = (await import(`./jobs/${jobName}`)) as InspectJob;
  const lines = file ? [JSON.stringify({ file })] : createInterface({ input: process.stdin });
  for await (const line of lines) {
    if (line.trim()) console.log(JSON.stringify(await job.answerRequest(JSON.parse(line))));
  }
}

void runJob(process.argv[2], process.argv.at(3));
