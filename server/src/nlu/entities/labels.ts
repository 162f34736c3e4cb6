import type { Gazetteer } from '../gazetteer/gazetteer.ts';
import { createSpan, hasConcept, type Span } from '../matching/span.ts';

const EXIT_LABEL_PATTERN = /^(?:[a-m]|1?\d)$/;
const STOP_CODE_PATTERN = /^\d{5}$/;

function findBlock(label: Span, number: Span, gazetteer: Gazetteer): Span | undefined {
  if (!hasConcept(label, 'block') || !hasConcept(number, 'number')) return undefined;
  const text = `block ${number.text}`;
  const places = gazetteer.namesByKey.get(`block${number.text}`);
  return createSpan([{ ...number, text, typedText: text }], { concepts: ['place'], places });
}

function findExit(label: Span, name: Span): Span | undefined {
  if (!hasConcept(label, 'exit') || !EXIT_LABEL_PATTERN.test(name.text)) return undefined;
  return createSpan([{ ...label, text: `exit ${name.text}` }], { concepts: ['exit', 'exitName'] });
}

function joinLabel(first: Span, second: Span, gazetteer: Gazetteer): Span | undefined {
  const [label, value] = hasConcept(second, 'labelSuffix') ? [second, first] : [first, second];
  return findBlock(label, value, gazetteer) ?? findExit(label, value);
}

function markStopCode(span: Span, previous: Span | undefined): Span {
  if (!STOP_CODE_PATTERN.test(span.text)) return span;
  // A code that is not in the data still makes a bus question, which the reply then explains.
  if (!span.places && !hasConcept(previous, 'stop', 'at')) return span;
  return { ...span, concepts: ['place', 'stopCode'], slots: { stopCode: span.text } };
}

/**
 * Joins "block" and "exit" with the number or letter that they label, in either order, and marks
 * stop codes. The numbers that remain can be times or bus services.
 */
export function markLabels(spans: readonly Span[], gazetteer: Gazetteer): Span[] {
  const marked: Span[] = [];
  for (const [index, span] of spans.entries()) {
    // The 号 of 3号出口 would make 3 a bus service.
    if (hasConcept(span, 'serviceSuffix') && hasConcept(spans[index + 1], 'exit')) continue;
    const previous = marked.at(-1);
    const joined = previous && joinLabel(previous, span, gazetteer);
    if (joined) marked.pop();
    marked.push(joined ?? markStopCode(span, previous));
  }
  return marked;
}
