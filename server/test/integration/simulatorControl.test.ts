import express from 'express';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { createSimulatorControlRouter } from '../../dev/simulator/control.ts';

async function sendControlRequest(path) {
  const state = {};
  const response = await supertest(express().use(createSimulatorControlRouter(state))).put(path);
  return { state, response };
}

it.each([
  ['/simulator/train-alerts/two-lines', { alertScenario: 'two-lines' }],
  ['/simulator/fault/quota', { fault: 'quota' }],
])('applies PUT %s to the simulator state', async (path, expectedState) => {
  expect((await sendControlRequest(path)).state).toEqual(expectedState);
});

it('lists the valid names in response to an unknown one', async () => {
  const { state, response } = await sendControlRequest('/simulator/train-alerts/flooded');

  expect(state).toEqual({});
  expect(response.status).toBe(404);
  expect(response.body.names).toContain('disrupted');
});
