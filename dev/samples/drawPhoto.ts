import type { Page } from '@playwright/test';

const PAINTS = ['#f4f5f2', '#b3261e', '#3d5a80', '#6c757d', '#2f6b4f'];

const scene = (seed: number, width: number, height: number) => `
<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 400 300" preserveAspectRatio="xMidYMid slice">
  <linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8fc1ee"/><stop offset="1" stop-color="#eaf3fa"/></linearGradient>
  <filter id="grain"><feTurbulence baseFrequency="1.1" numOctaves="2" seed="${seed}"/><feColorMatrix type="saturate" values="0"/></filter>
  <rect width="400" height="200" fill="url(#sky)"/>
  <path d="M0 170l70-45 60 30 80-55 90 50 50-20 50 30v40H0z" fill="#8fa6a0"/>
  <rect y="190" width="400" height="110" fill="#a39a8c"/>
  <g transform="${seed % 4 === 2 ? 'translate(400) scale(-1 1)' : ''}">
    <ellipse cx="200" cy="237" rx="165" ry="9" fill="#0005"/>
    <path d="M42 212v-30q2-14 18-16l52-6 32-36q5-5 14-5h84q9 0 11 8l7 34h98v46l-8 5z" fill="${PAINTS[Math.floor(seed / 4) % PAINTS.length]}" stroke="#555"/>
    <path d="M126 160l26-30q3-3 8-3h32v33zM199 127h38q5 0 6 4l6 29h-50z" fill="#2c3e50"/>
    <path d="M196 162v48M122 163v30M260 161v48M176 171h12M236 171h12" stroke="#666" fill="none"/>
    <path d="M43 176h16v9H42z" fill="#ffe9a8"/><path d="M351 166h7v20h-7z" fill="#c0392b"/>
    ${[98, 296].map((x) => `<circle cx="${x}" cy="210" r="27" fill="#222"/><circle cx="${x}" cy="210" r="15" fill="#c9ced3"/><circle cx="${x}" cy="210" r="4" fill="#666"/>`).join('')}
  </g>
  <rect width="400" height="300" filter="url(#grain)" opacity="0.45"/>
</svg>`;

/** A drawn pickup as a JPEG, grainy enough to weigh about what a photograph does. */
export async function drawPhoto(page: Page, seed: number, width = 1600, height = 1200): Promise<Buffer> {
  const address = await page.evaluate(
    async (svg) => {
      const image = new Image();
      image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
      await image.decode();
      const canvas = Object.assign(document.createElement('canvas'), {
        width: image.width,
        height: image.height,
      });
      canvas.getContext('2d')!.drawImage(image, 0, 0);
      return canvas.toDataURL('image/jpeg', 0.7);
    },
    scene(seed, width, height),
  );
  return Buffer.from(address.split(',')[1]!, 'base64');
}
