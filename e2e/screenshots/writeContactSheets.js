import { VIEWPORTS } from '../support/openAppPage';

const CAPTURES_PER_SHEET = 8;

const STYLES = `
  body { margin: 0; }
  main { display: inline-grid; grid-template-columns: repeat(4, auto); gap: 16px; padding: 16px;
    background: #59616d; color: #fff; font: 15px sans-serif; }
  figure { margin: 0; }
  figcaption { padding-bottom: 6px; }
  .phone { position: relative; }
  img { display: block; border-radius: 12px; }
  .notched img { border-radius: 40px; }
  .notched::before, .notched::after { content: ''; position: absolute; left: 130px; width: 130px;
    border-radius: 16px; }
  .notched::before { top: 10px; height: 32px; background: #000; }
  .notched::after { bottom: 8px; height: 5px; background: #888; }
`;

function renderCapture({ label, image, viewport }) {
  const className = viewport === VIEWPORTS.regular ? 'phone notched' : 'phone';
  const source = `data:image/png;base64,${image.toString('base64')}`;
  return `
    <figure style="width: ${viewport.width}px">
      <figcaption>${label}</figcaption>
      <div class="${className}"><img width="${viewport.width}" src="${source}"></div>
    </figure>`;
}

/** Writes `captures` side by side to `<pathPrefix>-1.png` and onwards, and returns the paths. */
export async function writeContactSheets(browser, captures, pathPrefix) {
  const page = await browser.newPage();
  const paths = [];
  for (let index = 0; index < captures.length; index += CAPTURES_PER_SHEET) {
    const figures = captures.slice(index, index + CAPTURES_PER_SHEET).map(renderCapture);
    const path = `${pathPrefix}-${paths.length + 1}.png`;
    await page.setContent(`<style>${STYLES}</style><main>${figures.join('')}</main>`);
    await page.locator('main').screenshot({ path });
    paths.push(path);
  }
  await page.close();
  return paths;
}
