import type { Gazetteer } from '../gazetteer/gazetteer.ts';
import { createSpan, hasConcept, type Span } from '../matching/span.ts';

const BLOCK_NUMBER_PATTERN = /^\d{1,4}[a-z]?$/;
const EXIT_NAME_PATTERN = /^(?:[a-m]|1?\d)$/;
const STOP_CODE_PATTERN = /^\d{5}$/;

function joinLabel(first: Span, second: Span, gazetteer: Gazetteer): Span | undefined {
  const [label, { text }] = hasConcept(second, 'labelSuffix') ? [second, first] : [first, second];
  if (hasConcept(label, 'block') && BLOCK_NUMBER_PATTERN.test(text)) {
    const places = gazetteer.namesByKey.get(`block${text}`);
    return {
      ...createSpan([first, second], { concepts: ['place'], places }),
      text: `block ${text}`,
    };
  }
  if (
    hasConcept(label, 'exit') &&
    !hasConcept(label, 'whichExit') &&
    EXIT_NAME_PATTERN.test(text)
  ) {
    return {
      ...createSpan([first, second], { concepts: ['exit', 'exitName'] }),
      text: `exit ${text}`,
    };
  }
  return undefined;
}

function markStopCode(span: Span, previous: Span | undefined): Span {
  const isLabelled = hasConcept(previous, 'stop');
  const stopCode = isLabelled && span.text.length === 4 ? `0${span.text}` : span.text;
  if (!STOP_CODE_PATTERN.test(stopCode)) return span;
  // A code that is not in the data still makes a bus question, which the reply then explains.
  if (!span.places && !isLabelled && !hasConcept(previous, 'at')) return span;
  return { ...span, concepts: ['place', 'stopCode'], slots: { stopCode } };
}

/**
 * Joins "block" and "exit" with the number or letter that they label, in either order, and marks
 * stop codes. The numbers that remain can be times or bus services.
 */
export function markLabels(spans: readonly Span[], gazetteer: Gazetteer): Span[] {
  const marked: Span[] = [];
  for (const [index, span] of spans.entries()) {
    // The 号 of 3号出口 would make 3 a bus service.
    if (hasConcept(span, 'serviceSuffix') && hasConcept(spans[index + 1], 'labelSuffix')) continue;
    const previous = marked.at(-1);
    const joined = previous && joinLabel(previous, span, gazetteer);
    if (joined) marked.pop();
    marked.push(joined ?? markStopCode(span, previous));
  }
  return marked;
}
