/**
 * Replaces the browser's notifications, which a test can neither see nor tap. The user gives
 * `answer` when asked, and what is shown collects in `window.notices`.
 */
export const fakeNotifications = (page, answer) =>
  page.addInitScript((answer) => {
    window.notices = [];
    window.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (this.permission = answer);
      constructor(title, { body }) {
        window.notices.push(Object.assign(this, { title, body }));
      }
      close() {}
    };
  }, answer);

export const noticeTitles = (page) => page.evaluate(() => window.notices.map(({ title }) => title));

export async function tapNotice(page, title) {
  await page.waitForFunction((title) => window.notices.some((n) => n.title === title), title);
  await page.evaluate((title) => window.notices.find((n) => n.title === title).onclick(), title);
}
