/** Runs in the page. It follows what the app sends to SQLite's worker, and counts the commits that queued a record. */
export function watchWrites() {
  const log = (window.watchedLog = { writes: 0, unanswered: 0 });
  let hasQueued = false;
  window.Worker = class extends Worker {
    constructor(...args) {
      super(...args);
      this.addEventListener('message', () => log.unanswered--);
    }

    postMessage(message) {
      const text = JSON.stringify(message);
      if (text.includes('"BEGIN"')) hasQueued = false;
      hasQueued ||= text.includes('\\"queued\\"');
      if (hasQueued && text.includes('"COMMIT"')) log.writes++;
      log.unanswered++;
      super.postMessage(message);
    }
  };
}

/** Runs in the page, which keeps the time, so that a busy machine can't stretch the gap. */
async function tapInPage(control, { gap, writes }) {
  const log = window.watchedLog;
  async function twoFramesWith(holds, what) {
    const deadline = performance.now() + 15_000;
    for (let frames = 0; frames < 2; frames = holds() && log.unanswered === 0 ? frames + 1 : 0) {
      if (performance.now() > deadline) throw new Error(`Waited in vain for ${what}`);
      await new Promise(requestAnimationFrame);
    }
  }

  let [clientX, clientY] = [0, 0];
  const underFinger = () => document.elementFromPoint(clientX, clientY);
  await twoFramesWith(() => {
    if (!control.isConnected || control.contains(underFinger())) return true;
    control.scrollIntoView({ block: clientY ? 'center' : 'nearest' });
    const { x, y, width, height } = control.getBoundingClientRect();
    [clientX, clientY] = [x + width / 2, y + height / 2];
    return false;
  }, 'the control to be free');
  if (!control.isConnected) return null;

  function tap() {
    const target = underFinger();
    for (const type of ['mousedown', 'mouseup', 'click'])
      target.dispatchEvent(new MouseEvent(type, { clientX, clientY, bubbles: true, cancelable: true, view: window }));
  }
  const before = log.writes;
  const second = new Promise((resolve) => setTimeout(() => resolve(tap()), gap));
  tap();
  await second;
  await twoFramesWith(() => log.writes >= before + writes, 'the write');
  return log.writes - before;
}

/** Unlike `click`, the second tap takes whatever is there by then. Waits for `writes` writes, and answers how many came. */
export const tapTwice = async (control, options) =>
  (await control.evaluate(tapInPage, options)) ?? tapTwice(control, options);
