import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readRecording(leagueId, file) {
  return readFileSync(join(process.env.FEED_RECORDINGS_DIRECTORY, leagueId, file), 'utf8');
}

export function readJsonRecording(leagueId, file) {
  return JSON.parse(readRecording(leagueId, file));
}

/** Returns one object per row, keyed by the header's column names. */
export function readTsvRecording(leagueId, file) {
  const [columns, ...rows] = readRecording(leagueId, file)
    .trimEnd()
    .split(/\r?\n/)
    .map((line) => line.split('\t'));
  return rows.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]])));
}

/** Returns the manifest rows whose `file` matches. Throws if none does, so no test runs on nothing. */
export function listRecordings(leagueId, filePattern) {
  const rows = readTsvRecording(leagueId, 'MANIFEST.tsv').filter(({ file }) =>
    filePattern.test(file),
  );
  if (rows.length === 0) {
    throw new Error(`${leagueId}/MANIFEST.tsv has no file that matches ${filePattern}`);
  }
  return rows;
}

export function listRecordingFiles(leagueId, filePattern) {
  return listRecordings(leagueId, filePattern).map(({ file }) => file);
}
