import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { sql } from '../../platform/database/index.js';
import { befriend, say } from '../../testing/chat.js';
import { decide, report, sanction } from '../../testing/moderation.js';
import { guestNames, makeCohost, noticesOf, preparePlans, refusal, statusOf } from '../../testing/plans.js';
import { readAll } from '../../testing/reading.js';
import { startTestServer } from '../../testing/server.js';
import { exportPlans } from './reading.js';

const server = await startTestServer();
after(server.stop);
const { moderator, place, inHours, hostPlan } = await preparePlans(server);
const SECRET = 'Behind the blue boathouse';

async function sees(member, plan) {
  const opens = (await member.try.get(plan.path)).status === 200;
  for (const part of ['attendees', 'calendar.ics']) {
    assert.equal((await member.try.get(`${plan.path}/${part}`)).status, opens ? 200 : 404);
  }
  assert.equal(
    (await readAll(member, '/plans')).some(({ id }) => id === plan.id),
    opens,
  );
  return opens;
}

test('the meeting point reaches hosts and confirmed attendees only, by any route', async () => {
  const names = ['Host', 'Going', 'Left', 'Removed', 'Waiting', 'Asking', 'Invited', 'Outsider'];
  const [host, going, left, removed, waiting, asking, invited, outsider] = await server.joinAll(...names);
  const others = [left, removed, waiting, asking, invited, outsider, moderator];
  const sockets = await Promise.all(others.map((member) => member.connect()));
  const plan = await hostPlan(host, { capacity: 1, needsApproval: true }, [left, removed, going, waiting, asking]);
  for (const { id } of [left, removed, going, waiting]) await host.post(`${plan.path}/attendees/${id}/approve`);
  await host.patch(plan.path, { meetingPoint: SECRET });
  assert.equal((await left.get(plan.path)).meetingPoint, SECRET);
  await left.delete(`${plan.path}/attendance`);
  await host.delete(`${plan.path}/attendees/${removed.id}`);
  await befriend(host, invited);
  await host.put(`${plan.path}/invitations/${invited.id}`, { role: 'cohost' });
  await host.post('/posts', { clientId: 'shared', text: 'Come along', planId: plan.id });
  sockets.push(await host.connect());
  await say(sockets.at(-1), 'community', { planId: plan.id });
  await host.patch(plan.path, { title: 'Reworded' });
  await report(await server.join('Reporter'), 'plan', plan.id);

  const lists = ['/plans', `/plans?placeId=${place.id}`, '/me/plans', '/me/commitments', '/notifications', '/feed'];
  const paths = [...lists, '/conversations', '/conversations/community/messages', '/moderation/reports', plan.path];
  paths.push(`${plan.path}/attendees`, `${plan.path}/calendar.ics`);
  async function pathsThatTell(member) {
    const answers = await Promise.all(paths.map((path) => member.try.get(path)));
    const asText = ({ body }) => (Buffer.isBuffer(body) ? String(body).replaceAll('\r\n ', '') : JSON.stringify(body));
    return paths.filter((_, index) => asText(answers[index]).includes(SECRET));
  }
  for (const member of others) assert.deepEqual(await pathsThatTell(member), [], member.displayName);
  for (const member of [host, going]) assert.deepEqual(await pathsThatTell(member), ['/me/plans', plan.path]);
  for (const socket of sockets) {
    await socket.drain();
    assert.ok(!JSON.stringify(socket.frames).includes(SECRET));
    await socket.close();
  }
  await host.post(`${plan.path}/cancel`);
  assert.deepEqual(await pathsThatTell(going), []);
});

test('the calendar file has the times and a link, and nothing that tells what or where', async () => {
  const [host] = await server.joinAll('Hana');
  const plan = await hostPlan(host);
  const { headers, body } = await host.try.get(`${plan.path}/calendar.ics`);
  const file = String(body).replaceAll('\r\n ', '');
  assert.match(headers.get('content-type'), /^text\/calendar/);
  assert.ok(file.includes(`DTSTART:${plan.startsAt.replace(/[-:]|\.\d+/g, '')}`));
  assert.ok(file.includes(`${server.url}/app/plans/${plan.id}`));
  assert.doesNotMatch(file, /naturis|nud|swim|Lindensee|Berlin|Hana|LOCATION|GEO/i);
});

test('a plan for friends or verified members, and its shared card, show to nobody else', async () => {
  const [host, friend, verified] = await server.joinAll('Hana', 'Fritz', 'Vera');
  await befriend(host, friend);
  await server.db.rows(sql`update members set verified = true where id = ${verified.id}`);
  for (const [audience, insider, outsider] of [
    ['friends', friend, verified],
    ['verified', verified, friend],
  ]) {
    const plan = await hostPlan(host, { audience });
    assert.deepEqual([await sees(insider, plan), await sees(outsider, plan)], [true, false]);
    assert.equal((await outsider.try.put(`${plan.path}/attendance`)).status, 404);
    assert.equal((await outsider.try.delete(`${plan.path}/attendance`)).status, 404);
    assert.equal(
      (await outsider.try.post('/reports', { targetType: 'plan', targetId: plan.id, reason: 'spam' })).status,
      404,
    );
    const post = await host.post('/posts', { clientId: audience, text: 'Come along', planId: plan.id });
    assert.equal((await insider.get(`/posts/${post.id}`)).plan.title, plan.title);
    assert.equal((await outsider.get(`/posts/${post.id}`)).plan, null);
  }
});

test('unlisted, blocked and hidden guests are off the list, while the count stays true', async () => {
  const [host, viewer, shy, blocker, open] = await server.joinAll('Hana', 'Vera', 'Shy', 'Bo', 'Olli');
  const hidden = await server.join('Hedy');
  const plan = await hostPlan(host, {}, [blocker, hidden, open]);
  await hidden.patch('/me/profile', { hideFromOthers: true });
  await befriend(viewer, shy);
  await shy.put(`${plan.path}/attendance`, { unlisted: true });
  await blocker.put(`/blocks/${viewer.id}`);

  assert.deepEqual(await guestNames(viewer, plan), ['Olli']);
  assert.deepEqual(await guestNames(host, plan), ['Bo', 'Hedy', 'Olli', 'Shy']);
  const { attendeeCount, friendsGoing } = await viewer.get(plan.path);
  assert.deepEqual([attendeeCount, friendsGoing.count], [4, 0]);
  assert.deepEqual((await viewer.get('/plans?friendsGoing=true')).items, []);
  await shy.patch(`${plan.path}/attendance`, { unlisted: false });
  assert.deepEqual(await guestNames(viewer, plan), ['Olli', 'Shy']);
});

test('a host’s hide rule keeps confirmed guests, drops those still waiting, and hides the plan from the rest', async () => {
  const [host] = await server.joinAll('Hana');
  const [going, waiting, outsider] = await Promise.all(
    [1, 2, 3].map(() => server.join('Pair', { accountType: 'couple' })),
  );
  const plan = await hostPlan(host, { capacity: 1 }, [going, waiting]);
  await host.patch('/me/profile', { hideFromCouples: true });
  assert.deepEqual(
    [await sees(going, plan), await sees(waiting, plan), await sees(outsider, plan)],
    [true, false, false],
  );
  assert.equal((await going.try.get((await going.get(plan.path)).host.photoUrl)).status, 200);
  assert.deepEqual(await guestNames(host, plan, 'waiting'), []);

  const theirs = await hostPlan(outsider);
  assert.deepEqual(refusal(await host.try.put(`${theirs.path}/attendance`)), [403, 'hidden_from_them']);
});

test('a block between a host and an attendee ends the attendance, whoever blocks and however they race', async () => {
  const [host, blocked, blocker, next] = await server.joinAll('Hana', 'Bo', 'Bea', 'Nia');
  const plan = await hostPlan(host, { capacity: 2 }, [blocked, blocker, next]);
  await host.put(`/blocks/${blocked.id}`);
  await blocker.put(`/blocks/${host.id}`);
  assert.deepEqual([await sees(blocked, plan), await sees(blocker, plan)], [false, false]);
  assert.equal(await statusOf(next, plan), 'going');
  assert.equal((await blocked.try.get(`/conversations/${plan.id}/messages`)).status, 404);
  await report(blocked, 'plan', plan.id);

  for (const racer of await server.joinAll('Racer', 'Racer', 'Racer', 'Racer')) {
    await Promise.all([racer.try.put(`${plan.path}/attendance`), host.put(`/blocks/${racer.id}`)]);
    assert.equal((await host.get(plan.path)).attendeeCount, 1);
  }
});

test('an attendee hears that someone they blocked is going, unless that would let them track', async () => {
  const [host] = await server.joinAll('Hana');
  async function isWarned(arrange, order = (pair) => pair) {
    const [me, them] = [await server.join('Me', { accountType: 'couple' }), await server.join('Them')];
    await arrange(me, them);
    const plan = await hostPlan(host, {}, order([me, them]));
    const { blockedMemberGoing } = await me.get(plan.path);
    assert.deepEqual(await noticesOf(me, plan), blockedMemberGoing ? ['plan_blocked_going'] : []);
    assert.ok(!JSON.stringify(await me.get('/notifications')).includes(them.id));
    return blockedMemberGoing;
  }
  const block = (one, other) => one.put(`/blocks/${other.id}`);

  assert.equal(await isWarned(block), true);
  assert.equal(await isWarned(block, (pair) => pair.reverse()), true);
  assert.equal(await isWarned((me, them) => block(me, them).then(() => block(them, me))), true);
  assert.equal(await isWarned((me, them) => block(them, me)), false);
  assert.equal(await isWarned((me, them) => block(them, me).then(() => block(me, them))), false);
  assert.equal(
    await isWarned((me, them) => block(me, them).then(() => them.patch('/me/profile', { hideFromCouples: true }))),
    false,
  );
});

test('nobody becomes a co-host over a guest’s block', async () => {
  const [host, guest, candidate] = await server.joinAll('Hana', 'Gus', 'Cy');
  const plan = await hostPlan(host, {}, [guest, candidate]);
  await host.put(`${plan.path}/invitations/${candidate.id}`, { role: 'cohost' });
  await guest.put(`/blocks/${candidate.id}`);
  assert.deepEqual(refusal(await candidate.try.put(`${plan.path}/hosting`)), [409, 'cannot_cohost']);
});

for (const [fate, befall] of [
  ['suspended', (member) => sanction(moderator, member, 'suspend')],
  ['deleted', (member) => member.delete('/me')],
]) {
  test(`a ${fate} member’s plans pass to a co-host or are cancelled, and their seats are freed`, async () => {
    const [gone, cohost, guest] = await server.joinAll('Gone', 'Cy', 'Gus');
    const shared = await hostPlan(gone, {}, [cohost, guest]);
    await makeCohost(gone, shared, cohost);
    const alone = await hostPlan(gone, {}, [guest]);
    const attended = await hostPlan(cohost, { capacity: 1 }, [gone, guest]);
    await befall(gone);

    assert.equal((await guest.get(shared.path)).hostId, cohost.id);
    const { cancelled, host, hostId, hosts } = await guest.get(alone.path);
    assert.deepEqual([cancelled, host, hostId, hosts], [true, null, null, []]);
    assert.deepEqual(await noticesOf(guest, alone), ['plan_cancelled']);
    assert.equal((await cohost.try.get(alone.path)).status, 404);
    assert.equal(await statusOf(guest, attended), 'going');
  });
}

test('a report keeps what an edit replaced, and upholding it takes the plan and its chat away', async () => {
  const [host, guest, reporter] = await server.joinAll('Hana', 'Gus', 'Rae');
  const plan = await hostPlan(host, { description: 'Something crude' }, [guest]);
  await host.patch(plan.path, { description: 'Something mild' });
  await report(reporter, 'plan', plan.id);
  assert.deepEqual([await sees(reporter, plan), await sees(guest, plan)], [false, true]);

  const item = (await readAll(moderator, '/moderation/reports')).find(({ targetId }) => targetId === plan.id);
  assert.match(JSON.stringify(item), /Something crude/);
  assert.equal((await decide(moderator, 'reports', item, 'approve')).status, 200);
  assert.equal(await sees(guest, plan), false);
  assert.equal((await guest.try.get(`/conversations/${plan.id}/messages`)).status, 404);
  assert.deepEqual(await noticesOf(guest, plan), ['plan_withdrawn']);
});

test('a lapsed member can list, leave and cancel their plans, and learns nothing of others', async () => {
  const [lapsed, host] = [await server.join('Lars', { plan: 'weekly' }), await server.join('Hana')];
  const later = {
    startsAt: new Date(+server.clock.now() + 20 * 864e5),
    endsAt: new Date(+server.clock.now() + 21 * 864e5),
  };
  const own = await hostPlan(lapsed, later, [host]);
  const joined = await hostPlan(host, { ...later, meetingPoint: SECRET }, [lapsed]);
  server.clock.advance({ days: 11 });

  assert.deepEqual(refusal(await lapsed.try.get(joined.path)), [403, 'membership_required']);
  const { items } = await lapsed.get('/me/commitments');
  assert.deepEqual(items.map(({ myStatus, canLeave }) => `${myStatus} ${canLeave}`).sort(), [
    'going true',
    'host false',
  ]);
  assert.doesNotMatch(JSON.stringify(items), new RegExp(`Hana|${host.id}|${SECRET}`));
  await lapsed.delete(`${joined.path}/attendance`);
  await lapsed.post(`${own.path}/cancel`);
  assert.deepEqual([(await host.get(joined.path)).attendeeCount, (await host.get(own.path)).cancelled], [0, true]);
});

test('the purge removes a deleted host’s plans, and leaves guests their messages', async () => {
  const [gone, guest] = await server.joinAll('Gone', 'Gus');
  const plan = await hostPlan(gone, {}, [guest]);
  await say(await guest.connect(), plan.id, 'See you there');
  await gone.delete('/me');
  server.clock.advance({ days: 31 });
  await server.sweep();
  assert.equal((await guest.try.get(plan.path)).status, 404);
  const { title, lastMessage } = await guest.get(`/conversations/${plan.id}`);
  assert.deepEqual([title, lastMessage.text], [plan.place.name, 'See you there']);
});

test('a blocked guest cannot learn a plan’s new time from their export', async () => {
  const [host, guest] = await server.joinAll('Host', 'Guest');
  const plan = await hostPlan(host, {}, [guest]);
  const exportedStart = async () => (await exportPlans(server.context, guest.id)).planAttendance[0].startsAt;
  assert.equal((await exportedStart()).toISOString(), plan.startsAt);
  await host.put(`/blocks/${guest.id}`);
  await host.patch(plan.path, { startsAt: inHours(96), endsAt: inHours(99) });
  assert.equal(await exportedStart(), null);
});

test('a moderator who co-hosts a plan never sees a report about it, even after stepping down', async () => {
  const [host, guest] = await server.joinAll('Host', 'Guest');
  const cohost = await server.joinAsModerator();
  const plan = await hostPlan(host, {}, [guest, cohost]);
  await makeCohost(host, plan, cohost);
  const filed = await report(guest, 'plan', plan.id);
  await cohost.delete(`${plan.path}/attendance`);

  const seesCase = async (reader) => (await readAll(reader, '/moderation/reports')).some(({ id }) => id === filed.id);
  assert.deepEqual([await seesCase(moderator), await seesCase(cohost)], [true, false]);
  assert.equal((await cohost.get(`/moderation/members/${guest.id}`)).filed.reports, 0);
  assert.equal((await decide(cohost, 'reports', filed, 'reject')).status, 404);
  assert.equal((await decide(moderator, 'reports', filed, 'reject')).status, 200);
});
