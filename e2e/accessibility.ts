import path from 'node:path';

import { expect } from '@playwright/test';
import axe from 'axe-core';

const PHONE = { width: 320, height: 640 };
const DESKTOP = { width: 1280, height: 800 };

// The theme changes only colours and the width only layout, so two looks cover both of each.
const LOOKS = [
  { size: PHONE, colorScheme: 'light' },
  { size: DESKTOP, colorScheme: 'dark' },
];

/** Runs in the page. Gives one line for each fault. */
async function findFaults() {
  const describe = element =>
    (element.ariaLabel || element.textContent || element.outerHTML).slice(
      0,
      80,
    );
  // Around a dialog, react-native-web puts two empty stops that send the focus back in. Focus never rests on them.
  const page = { exclude: ['[role=none][tabindex="0"]:empty'] };
  const { violations } = await window.axe.run(page, {
    resultTypes: ['violations'],
  });
  const faults = violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`,
    ),
  );

  const CONTROLS =
    'a, button, input, select, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const overhangs = element => {
    let edge = window.innerWidth;
    for (let up = element.parentElement; up; up = up.parentElement) {
      const { overflowX } = getComputedStyle(up);
      if (overflowX === 'auto' || overflowX === 'scroll') return false;
      if (overflowX === 'hidden')
        edge = Math.min(edge, up.getBoundingClientRect().right);
    }
    return element.getBoundingClientRect().right > edge + 1;
  };
  for (const element of document.querySelectorAll(`${CONTROLS}, [dir=auto]`)) {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true]'))
      continue;
    const { width, height } = element.getBoundingClientRect();
    if (element.matches(CONTROLS) && Math.min(width, height) < 43.5)
      faults.push(`target of ${width} × ${height}: ${describe(element)}`);
    if (overhangs(element))
      faults.push(`cut off at the side: ${describe(element)}`);
  }
  return faults;
}

async function settle(page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let frame = 0; frame < 3; frame++)
      await new Promise(requestAnimationFrame);
  });
}

export async function faultsOf(page) {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.evaluate(axe.source);
  await settle(page);
  return page.evaluate(findFaults);
}

/** Grows the window until nothing in it scrolls. */
async function saveScreenshot(page, size, name) {
  const hidden = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter(div => getComputedStyle(div).overflowY === 'auto')
        .map(div => div.scrollHeight - div.clientHeight),
    ),
  );
  const height = Math.min(size.height + hidden, 2400);
  await page.setViewportSize({ ...size, height });
  await settle(page);
  await page.screenshot({ path: path.join(process.env.SCREENSHOTS, name) });
}

/**
 * Checks what is on screen, with any open dialog, light at 320 px and dark at desktop width: axe's rules, 44 px
 * targets, and nothing cut off at the side. `screen` is the route's name. With SCREENSHOTS set to a folder, saves
 * pictures there.
 */
export async function expectAccessible(page, screen, state = '') {
  await expect(
    page
      .getByTestId(new RegExp(`^screen-${screen}(Start)?$`))
      .filter({ visible: true }),
  ).toBeVisible();

  const viewport = page.viewportSize();
  for (const { size, colorScheme } of LOOKS) {
    const look = [screen, state, size.width, colorScheme].filter(Boolean);
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme });
    // A fault counts only if it stays: one look may catch a screen between two layouts.
    let faults;
    for (let tries = 0; tries < 3 && faults?.length !== 0; tries++) {
      await page.waitForTimeout(tries * 500);
      faults = await faultsOf(page);
    }
    expect.soft(faults, look.join(', ')).toEqual([]);
    if (process.env.SCREENSHOTS)
      await saveScreenshot(
        page,
        size,
        `${look.join(' ')}.png`.replaceAll(' ', '-'),
      );
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(viewport);
  await settle(page);
}
