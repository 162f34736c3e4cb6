import type { Page } from 'playwright-core';

import { instances } from '../../src/i18n/instances';
import type { AnswerCard } from '../../src/lib/apiSchema.generated';
import type { Language } from '../../src/lib/language';
import { askQuestion, openTab, pressButton } from './appPage';

/** Runs while the screen called `screenName` is open. */
type ScreenVisitor = (screenName: string) => Promise<void>;

/** One question for each type of card, so that a new type fails compilation until it is listed. */
const QUESTIONS: Record<Exclude<AnswerCard['type'], 'card'>, string> = {
  busArrival: '30 at 81189',
  route: 'dakota to changi airport',
  drive: 'drive from dakota to bugis',
  trainStatus: 'mrt status',
  station: 'last train from bugis',
  places: 'food near dakota',
  weather: 'weather in bedok',
  air: 'psi now',
  checkpoint: 'woodlands checkpoint jam?',
  taxi: 'taxi stand near bugis',
  bike: 'bicycle parking near dakota',
  shuttle: 'nus shuttle at utown',
};

export async function visitAnswers(
  page: Page,
  language: Language,
  visit: ScreenVisitor,
): Promise<void> {
  const t = instances[language].getFixedT(null, ['common', 'arrivals']);
  const mapButtonName = new RegExp(`^(${t('showOnMap')}|${t('arrivals:trackOnMap')})$`);
  const mapButton = page.getByRole('button', { name: mapButtonName });

  for (const [type, question] of Object.entries(QUESTIONS)) {
    await askQuestion(page, question);
    await visit(`${type} card`);
    await page.getByTestId(`card-${type}`).click();
    await page.getByRole('button', { name: t('back'), exact: true }).waitFor();
    await visit(`${type} detail`);
    if (await mapButton.isVisible()) {
      await mapButton.click();
      await visit(`${type} map`);
      await openTab(page, t('tabs.chat'));
    } else {
      await pressButton(page, t('back'));
    }
  }
}

export async function visitSaved(
  page: Page,
  language: Language,
  visit: ScreenVisitor,
): Promise<void> {
  const t = instances[language].getFixedT(null, ['saved', 'common']);

  await openTab(page, t('common:tabs.saved'));
  await visit('empty saved');
  await pressButton(page, t('addBookmark'));
  await page.getByLabel(t('stop'), { exact: true }).fill('dakota');
  await pressButton(page, /81181/);
  await page.getByLabel(t('label'), { exact: true }).waitFor();
  await visit('bookmark editor');
  await pressButton(page, t('save'));

  await pressButton(page, t('addPlace'));
  await page.getByLabel(t('name'), { exact: true }).fill(t('standardNames.home'));
  await page.getByLabel(t('address'), { exact: true }).fill('560123');
  await page.getByRole('button', { name: /560123/ }).waitFor();
  await visit('place editor');
  await pressButton(page, /560123/);
  await pressButton(page, t('save'));
  await visit('saved');
  await openTab(page, t('common:tabs.chat'));
  await visit('commute board');
}

export async function visitMenus(
  page: Page,
  language: Language,
  visit: ScreenVisitor,
): Promise<void> {
  const t = instances[language].getFixedT(null, ['chat', 'common', 'travelCard', 'voice']);

  await pressButton(page, t('menu'));
  await visit('chat menu');
  await pressButton(page, t('about'));
  await visit('about');
  await pressButton(page, t('common:back'));

  await pressButton(page, t('menu'));
  await pressButton(page, new RegExp(t('readCard')));
  await visit('card reader');
  await page.getByRole('button', { name: t('travelCard:keep') }).waitFor();
  await visit('card reading');
  await pressButton(page, t('travelCard:keep'));
  await visit('kept reading');

  await pressButton(page, t('voice:start'));
  await visit('voice');
}

export async function visitTabs(
  page: Page,
  language: Language,
  visit: ScreenVisitor,
): Promise<void> {
  const t = instances[language].getFixedT(null, 'common');

  await visit('welcome');
  await openTab(page, t('tabs.settings'));
  await visit('settings');
  await openTab(page, t('tabs.map'));
  await visit('map');
}
