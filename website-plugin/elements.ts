/** Strings become text nodes. The plugin never parses HTML, so a broker's text cannot be markup. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

export function createButton(label: string, onPress: () => unknown): HTMLButtonElement {
  return createElement('button', { type: 'button', className: 'button', onclick: onPress }, label);
}

export function createNotice(...children: (Node | string)[]): HTMLElement {
  return createElement('div', { className: 'notice', role: 'status' }, ...children);
}

export function createSkeleton(label: string, tileCount: number): HTMLElement {
  const tiles = Array.from({ length: tileCount }, () =>
    createElement('div', { className: 'photo' }),
  );
  return createElement(
    'div',
    { className: 'grid', role: 'progressbar', ariaLabel: label },
    ...tiles,
  );
}
