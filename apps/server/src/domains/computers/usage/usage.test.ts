import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wardroom/contracts/common';
import {
  getUsageEndpoint,
  IDLE_DURATION_MS,
  LONG_LIST_MIN_COUNT,
  setComputerPriceEndpoint,
} from '@wardroom/contracts/computers';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createComputersTeam, createLinkedTeam } from '../../../../../../test/factories/computers';
import { createFleet } from '../../../../../../test/factories/providers';
import { TEST_START_TIME_MS } from '../../../../../../test/fakes/test-clock';
import {
  advanceAndRunJobs,
  setUpComputersServer,
} from '../../../../../../test/server/computers-server';
import { addMilliseconds } from '../../../infrastructure/clock';
import { deleteExpiredHistory } from '../retention';
import { upsertComputers } from '../save-updates';
import { computers } from '../tables';
import { recordUsage } from './record-usage';
import { dailyUsage } from './tables';

const server = await setUpComputersServer();

// 2025-03-10 at 09:00 UTC.
beforeEach(() => server.clock.setTime(TEST_START_TIME_MS));

async function createUsageTeam({ kind = 'wardroom', computerCount = 1, ...fields } = {}) {
  const { team, provider } = await createLinkedTeam(server, {
    kind,
    fleet: createFleet(computerCount, fields),
  });
  const getComputerId = async (name = 'render-01') => (await team.getComputer(name)).id;
  const updateComputer = async (changes, name) =>
    server.database
      .update(computers)
      .set(changes)
      .where(eq(computers.id, await getComputerId(name)));
  return {
    provider,
    getComputerId,
    updateComputer,
    getUsage: (query = {}) =>
      team.member.request(getUsageEndpoint, { params: { teamId: team.id }, query }),
    setPrice: async hourlyPrice =>
      team.admin.request(setComputerPriceEndpoint, {
        params: { computerId: await getComputerId() },
        body: { hourlyPrice },
      }),
    /** Stores February's usage from its first day on, of a computer that was first listed then. */
    async insertDays(days, name) {
      const computerId = await getComputerId(name);
      const createdAt = new Date('2025-02-01');
      await updateComputer({ createdAt }, name);
      const defaults = {
        computerId,
        runningMinutes: 0,
        idleMinutes: 0,
        stoppedMinutes: 0,
        recordedAt: createdAt,
      };
      await server.database
        .insert(dailyUsage)
        .values(
          days.map((fields, index) => ({ ...defaults, day: `2025-02-${index + 1}`, ...fields })),
        );
    },
  };
}

function recordCurrentMinute() {
  return recordUsage(server.database, server.clock.now());
}

describe('recording', () => {
  it('counts a minute once when several instances record it', async () => {
    const { getUsage } = await createUsageTeam();

    await Promise.all([recordCurrentMinute(), recordCurrentMinute(), recordCurrentMinute()]);

    expect(await getUsage()).toMatchObject({
      runningMinutes: 1,
      stoppedMinutes: 0,
      unknownMinutes: 0,
    });
  });

  it.each([
    { kind: 'ec2', expected: { amount: '0.00', currency: 'USD' } },
    { kind: 'hetzner', expected: { amount: '0.10', currency: 'EUR' } },
    { kind: 'digitalocean', expected: { amount: '0.10', currency: 'USD' } },
  ])('prices a stopped minute on $kind at $expected.amount', async ({ kind, expected }) => {
    const { getUsage } = await createUsageTeam({ kind, hourlyPrice: '6', stoppedAgoMs: HOUR_MS });

    await recordCurrentMinute();

    expect(await getUsage()).toMatchObject({ stoppedMinutes: 1, costs: [expected] });
  });

  it.each([
    { maxMonthlyCost: '60', expected: '60.00' },
    { maxMonthlyCost: '70', expected: '60.10' },
  ])(
    'bills $expected with the monthly maximum $maxMonthlyCost',
    async ({ maxMonthlyCost, expected }) => {
      const { insertDays, updateComputer, getUsage } = await createUsageTeam();
      await insertDays([{ billedMinutes: 600, hourlyAmount: '6', currency: 'EUR' }]);
      await updateComputer({
        details: { hourlyPrice: { amount: '6', currency: 'EUR' }, maxMonthlyCost },
      });

      await recordUsage(server.database, new Date('2025-02-02'));

      expect((await getUsage({ month: '2025-02' })).costs[0].amount).toBe(expected);
    },
  );

  it('counts a computer that a listing is writing', async () => {
    const { insertDays, getUsage } = await createUsageTeam();
    await insertDays([{}]);

    await server.database.transaction(async transaction => {
      await upsertComputers(transaction, await transaction.select().from(computers));
      await recordUsage(server.database, new Date('2025-02-02'));
    });

    expect((await getUsage({ month: '2025-02' })).runningMinutes).toBe(1);
  });

  it('reports the time in which no instance ran as unknown', async () => {
    const { getUsage } = await createUsageTeam();
    await recordCurrentMinute();

    await advanceAndRunJobs(server, HOUR_MS);
    await recordCurrentMinute();

    expect(await getUsage()).toMatchObject({ runningMinutes: 2, unknownMinutes: 59 });
  });

  it('reports the same unknown time before the current minute is recorded', async () => {
    const { getUsage } = await createUsageTeam();
    await recordCurrentMinute();

    server.clock.advanceTime(HOUR_MS);

    expect((await getUsage()).unknownMinutes).toBe(59);
  });

  it('counts nothing while the link is failing', async () => {
    const { getUsage, provider } = await createUsageTeam();
    await recordCurrentMinute();
    provider.account.isDown = true;
    await advanceAndRunJobs(server, MINUTE_MS - 1);

    server.clock.advanceTime(1);
    await recordCurrentMinute();

    expect((await getUsage()).runningMinutes).toBe(1);
  });

  it('counts the first two hours of an idle period once', async () => {
    const { updateComputer, insertDays, getUsage } = await createUsageTeam();
    await insertDays([{ runningMinutes: 300 }]);
    const idleAt = new Date('2025-02-01T05:00Z');
    const idleSince = addMilliseconds(idleAt, -IDLE_DURATION_MS);
    await updateComputer({ idleSince });

    await recordUsage(server.database, idleAt);
    await recordUsage(server.database, addMilliseconds(idleAt, MINUTE_MS));

    expect((await getUsage({ month: '2025-02' })).idleMinutes).toBe(121);
  });

  it.each([
    { now: '2026-02-28', expected: 1 },
    { now: '2026-03-01', expected: 0 },
  ])('keeps $expected row of February 2025 on $now', async ({ now, expected }) => {
    const { insertDays } = await createUsageTeam();
    await insertDays([{}]);

    await deleteExpiredHistory(server.database, new Date(now));

    expect(await server.database.$count(dailyUsage, eq(dailyUsage.day, '2025-02-01'))).toBe(
      expected,
    );
  });
});

describe('the report', () => {
  const FEBRUARY = { month: '2025-02' };
  const createDay = (hours, hourlyAmount, currency = 'USD') => ({
    runningMinutes: hours * 60,
    billedMinutes: hours * 60,
    hourlyAmount,
    currency,
  });

  it("uses each day's own price", async () => {
    const { insertDays, getUsage } = await createUsageTeam({ hourlyPrice: '9' });
    await insertDays([createDay(10, '1.624'), createDay(1.5, '0.1')]);

    const { costs, days } = await getUsage(FEBRUARY);

    expect(costs).toEqual([{ amount: '16.39', currency: 'USD' }]);
    expect(days.slice(0, 2).map(day => day.costs[0].amount)).toEqual(['16.24', '0.15']);
  });

  it('reports a day without observations as unknown, with no cost', async () => {
    const { insertDays, getUsage } = await createUsageTeam();
    await insertDays([createDay(10, '1')]);

    expect((await getUsage(FEBRUARY)).days.at(-1)).toMatchObject({
      day: '2025-02-28',
      unknownMinutes: DAY_MS / MINUTE_MS,
      costs: [],
    });
  });

  it('lists currencies separately, each with its own decimals', async () => {
    const { insertDays, getUsage } = await createUsageTeam({ computerCount: 2 });
    await insertDays([createDay(1, '1.005')]);
    await insertDays([createDay(1.5, '101', 'JPY')], 'render-02');

    expect((await getUsage(FEBRUARY)).costs).toEqual([
      { amount: '152', currency: 'JPY' },
      { amount: '1.01', currency: 'USD' },
    ]);
  });

  it.each([
    { kind: 'ec2', expected: { amount: '6.00', currency: 'USD' } },
    { kind: 'hetzner', expected: null },
  ])(
    'returns the idle cost $expected on $kind, at the price of its day',
    async ({ kind, expected }) => {
      const { insertDays, getUsage } = await createUsageTeam({ kind, hourlyPrice: '9' });
      await insertDays([{ ...createDay(10, '2'), idleMinutes: 180 }]);

      expect((await getUsage(FEBRUARY)).computers[0].idleCost).toEqual(expected);
    },
  );

  it('returns no cost without a price', async () => {
    const { insertDays, getUsage } = await createUsageTeam();
    await insertDays([{ runningMinutes: 60 }]);

    expect((await getUsage(FEBRUARY)).computers).toMatchObject([{ hourlyPrice: null, costs: [] }]);
  });

  it("applies an admin's price to past days", async () => {
    const { insertDays, getUsage, setPrice } = await createUsageTeam();
    await insertDays([createDay(3, '1')]);

    await setPrice({ amount: '0.1', currency: 'EUR' });

    expect((await getUsage(FEBRUARY)).costs).toEqual([{ amount: '0.30', currency: 'EUR' }]);
  });

  it("applies an admin's price at once to a report that is large enough to be cached", async () => {
    const { insertDays, getUsage, setPrice } = await createUsageTeam({
      computerCount: LONG_LIST_MIN_COUNT,
    });
    await insertDays([createDay(3, '1')]);
    await getUsage(FEBRUARY);

    await setPrice({ amount: '2', currency: 'USD' });

    expect((await getUsage(FEBRUARY)).costs).toEqual([{ amount: '6.00', currency: 'USD' }]);
  });

  it("returns to the provider's price when the admin's is cleared", async () => {
    const { insertDays, getUsage, setPrice } = await createUsageTeam();
    await insertDays([createDay(3, '1')]);
    await setPrice({ amount: '0.1', currency: 'EUR' });

    await setPrice(null);

    expect((await getUsage(FEBRUARY)).costs).toEqual([{ amount: '3.00', currency: 'USD' }]);
  });

  it.each([
    { cause: 'was removed two months ago', listing: [] },
    { cause: 'lost its id to a new one', listing: [{ id: 'render-01', name: 'mail' }] },
  ])('keeps the cost of a computer that $cause', async ({ listing }) => {
    const { provider, insertDays, getUsage } = await createUsageTeam();
    await insertDays([createDay(3, '1')]);
    for (const listedComputers of [[], listing]) {
      provider.setListing(listedComputers);
      await advanceAndRunJobs(server);
    }

    await deleteExpiredHistory(server.database, new Date('2025-05-10'));

    expect((await getUsage(FEBRUARY)).computers).toMatchObject([
      { name: 'render-01', isRemoved: true, costs: [{ amount: '3.00' }] },
    ]);
  });

  it('offers the months since the first listing', async () => {
    const { insertDays, getUsage } = await createUsageTeam();
    await insertDays([{}]);

    expect((await getUsage()).availableMonths).toEqual(['2025-03', '2025-02']);
  });

  it("returns 404 for another team's computer", async () => {
    const computerId = await (await createUsageTeam()).getComputerId();
    const { id, owner } = await createComputersTeam(server);

    await expect(
      owner.request(getUsageEndpoint, { params: { teamId: id }, query: { computerId } }),
    ).rejects.toMatchObject({ status: 404 });
  });
});
