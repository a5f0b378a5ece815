/**
 * The Hermes CLI's `setTimeout` ignores its delay, so a timeout would fire at once. These timers
 * fire in the order of their due times, and skip the idle time between them.
 */
const queueTask = globalThis.setTimeout;
const timersById = new Map();
let nextTimerId = 1;
let skippedMs = 0;

function getTime() {
  return Date.now() + skippedMs;
}

function runEarliestTimer() {
  if (timersById.size === 0) {
    return;
  }
  const timer = [...timersById.values()].reduce((a, b) => (b.dueAt < a.dueAt ? b : a));
  skippedMs += Math.max(0, timer.dueAt - getTime());
  timersById.delete(timer.id);
  timer.run();
}

function scheduleTimer(id, delayMs, run) {
  timersById.set(id, { id, dueAt: getTime() + delayMs, run });
  queueTask(runEarliestTimer);
  return id;
}

function clearTimer(id) {
  timersById.delete(id);
}

Object.assign(globalThis, {
  setTimeout: (callback, delayMs = 0, ...parameters) =>
    scheduleTimer(nextTimerId++, delayMs, () => callback(...parameters)),
  setInterval(callback, intervalMs) {
    const id = nextTimerId++;
    return scheduleTimer(id, intervalMs, function runInterval() {
      scheduleTimer(id, intervalMs, runInterval);
      callback();
    });
  },
  setImmediate: (callback, ...parameters) => setTimeout(callback, 0, ...parameters),
  clearTimeout: clearTimer,
  clearInterval: clearTimer,
  clearImmediate: clearTimer,
});
