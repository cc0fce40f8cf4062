import type { Page } from '@playwright/test';

/** The texts on show that are clipped where no scrolling reaches them, or broken in the middle of a word. */
export const findCutOffText = (page: Page) =>
  page.evaluate(() => {
    const SLACK = 2;
    const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
    const scrolls = (overflow: string) => overflow === 'auto' || overflow === 'scroll';

    function isClipped(element: Element, { left, right, top, bottom }: DOMRect): boolean {
      let [wide, tall] = [true, true];
      for (let frame: Element | null = element; frame; frame = frame.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(frame);
        const box = frame.getBoundingClientRect();
        // A scroller that has been squeezed to a slit shows nothing.
        if (scrolls(overflowY) && tall && box.height < Math.min(bottom - top, 40)) return true;
        wide &&= !scrolls(overflowX);
        tall &&= !scrolls(overflowY);
        if (wide && overflowX !== 'visible' && (left < box.left - SLACK || right > box.right + SLACK)) return true;
        if (tall && overflowY !== 'visible' && (top < box.top - 2 * SLACK || bottom > box.bottom + 2 * SLACK))
          return true;
      }
      return (wide && (left < 0 || right > innerWidth)) || (tall && bottom > innerHeight);
    }

    function hasBrokenWord(node: Text): boolean {
      return [...node.data.matchAll(/\p{L}+/gu)].some(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
      });
    }

    const faults: string[] = [];
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode() as Text | null; node; node = walker.nextNode() as Text | null) {
      const element = node.parentElement!;
      if (!node.data.trim() || !element.checkVisibility() || element.closest('[aria-hidden=true], textarea')) continue;
      const range = new Range();
      range.selectNode(node);
      if (isClipped(element, range.getBoundingClientRect())) faults.push(`Clipped: ${node.data}`);
      // An e-mail address has nowhere better to break.
      else if (!node.data.includes('@') && hasBrokenWord(node)) faults.push(`Broken word: ${node.data}`);
    }
    return faults;
  });
