import { basename } from 'node:path';
import { describe, expect, it } from 'vitest';
import { listLineStatuses } from '../../src/domain/rail/status/lineStatuses.ts';
import { parseTrainAlerts } from '../../src/feeds/dataMall/trainAlerts.ts';
import { listSamplePaths, readReferenceJson, readReferenceText } from '../islandFiles.ts';

const EXPECTED_INCIDENTS = {
  'train-alerts-normal.json': [],
  'train-alerts-planned.wrapped.json': [],
  'train-alerts-delay-no-segment.json': ['SKLRT delayed'],
  'train-alerts-disrupted-no-message.json': ['NEL disrupted'],
  'train-alerts-disrupted.json': ['NEL disrupted'],
  'train-alerts-recovered-empty-line.json': [],
  'train-alerts-recovered.json': [],
  'train-alerts-two-lines.json': ['NSL disrupted', 'EWL disrupted'],
};

function listIncidents(alerts) {
  return listLineStatuses(alerts).filter(({ status }) => status !== 'normal');
}

function buildAlerts(message) {
  return { hasDisruption: false, segments: [], messages: [message] };
}

it.each(listSamplePaths('train-alerts-'))('reads the lines and states of %s', (path) => {
  const sample = readReferenceJson(path);

  const incidents = listIncidents(parseTrainAlerts({ value: sample.value ?? sample.payload }));

  expect(incidents.map(({ line, status }) => `${line} ${status}`)).toEqual(
    EXPECTED_INCIDENTS[basename(path)],
  );
});

describe('recorded alert messages', () => {
  const messages = readReferenceText('samples/derived/train-alert-messages.ndjson')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line).text);

  it('are each attributed to a line', () => {
    const attributed = messages.filter((text) =>
      listLineStatuses(buildAlerts(text)).some(
        ({ message, notices }) => message || notices.length > 0,
      ),
    );

    console.log(`${attributed.length} of ${messages.length} messages attributed`);
    expect(attributed).toEqual(messages);
  });

  it.each([
    [/-Minor delay/, ['delayed']],
    [/-Major delay/, ['disrupted']],
    [/-Planned|^Reminder/, []],
  ])('labelled %s give the states %j', (labelPattern, expectedStates) => {
    const states = messages
      .filter((text) => labelPattern.test(text))
      .map((text) =>
        listIncidents(buildAlerts(text))
          .map(({ status }) => status)
          .join(),
      );

    expect(new Set(states)).toEqual(new Set([expectedStates.join()]));
  });
});
