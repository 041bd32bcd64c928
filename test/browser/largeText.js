/** A phone's large text setting, and what it cuts off. Both functions run in the page. */

/** Grows text as a phone's setting would, up to each text's own limit. */
export function scaleText(scale) {
  const limitOf = (element) => {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (fiber = fiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const limit = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (limit) return limit;
    }
    return 1;
  };
  for (const undo of window.undoScale?.splice(0) ?? []) undo();
  if (scale === 1) return;
  window.undoScale = [...document.querySelectorAll('[dir="auto"]')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const factor = Math.min(scale, limitOf(element));
    const grown = [fontSize, lineHeight].map((size) => `${parseFloat(size) * factor}px`);
    const old = { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight };
    Object.assign(element.style, { fontSize: grown[0], lineHeight: grown[1] });
    return () => Object.assign(element.style, old);
  });
}

/** The words that no scrolling would show, and those that are broken over two lines. */
export function lostWords() {
  const words = new Intl.Segmenter(document.documentElement.lang, { granularity: 'word' });
  function isHidden(box, element) {
    const axes = new Set(['X', 'Y']);
    for (let frame = element; frame; frame = frame.parentElement) {
      const [style, edges] = [getComputedStyle(frame), frame.getBoundingClientRect()];
      // A line's box reaches a little past its letters.
      const isOutside = {
        X: box.right > edges.right + 1 || box.left < edges.left - 1,
        Y: box.bottom - box.height / 4 > edges.bottom || box.top + box.height / 4 < edges.top,
      };
      for (const axis of axes) {
        const overflow = style[`overflow${axis}`];
        const scrolls = overflow === 'auto' || overflow === 'scroll';
        if (scrolls && edges.height >= box.height) axes.delete(axis);
        else if (overflow !== 'visible' && isOutside[axis]) return true;
      }
    }
    return false;
  }

  const lost = [];
  // A question may take all the room of the page above it.
  const root = document.querySelector('[data-testid="prompt"]') ?? document.body;
  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node; (node = texts.nextNode());) {
    const element = node.parentElement;
    const isDrawn = element.closest('[dir="auto"]')?.offsetWidth > 1;
    if (!isDrawn || element.closest('[aria-hidden="true"]')) continue;
    for (const { segment: word, index, isWordLike } of words.segment(node.data)) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const boxes = isWordLike ? [...range.getClientRects()].filter(({ width }) => width > 0) : [];
      const isBroken = /^\p{sc=Latin}+$/u.test(word) && new Set(boxes.map(({ y }) => y)).size > 1;
      if (boxes.some((box) => isHidden(box, element)))
        lost.push({ word, how: 'cut off', text: node.data });
      else if (isBroken) lost.push({ word, how: 'broken', text: node.data });
    }
  }
  const pen = document.createElement('canvas').getContext('2d');
  for (const field of root.querySelectorAll('input[placeholder]')) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(field);
    const room = field.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    const text = field.placeholder;
    pen.font = font;
    if (field.offsetParent && !field.value && pen.measureText(text).width > room)
      lost.push({ word: text, how: 'cut off', text });
  }
  return lost;
}
