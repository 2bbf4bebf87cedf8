import { LOGO_GEOMETRY } from '@/lib/theme/logoGeometry';
import { THEME_COLORS } from '@/lib/theme/tokens';
import { launchChromium } from '@/scripts/launchChromium';

const IMAGE_SIZE = 1024;
const { accent, background, foreground, primary } = THEME_COLORS.dark;

interface IconImage {
  name: string;
  /** The logo's share of the image's width. */
  logoFraction: number;
  trailingHullColor: string;
  isOpaque: boolean;
}

const IMAGES: IconImage[] = [
  { name: 'icon', logoFraction: 0.7, trailingHullColor: accent, isOpaque: true },
  // Android masks an adaptive icon to the central 61%.
  { name: 'adaptive-icon', logoFraction: 0.46, trailingHullColor: accent, isOpaque: true },
  { name: 'monochrome-icon', logoFraction: 0.46, trailingHullColor: foreground, isOpaque: false },
  { name: 'splash-icon', logoFraction: 0.7, trailingHullColor: accent, isOpaque: false },
];

function createIconHtml({ logoFraction, trailingHullColor, isOpaque }: IconImage): string {
  const { size, hullPath, trailingHullTransform, leadingHullTransform } = LOGO_GEOMETRY;
  const fill = isOpaque
    ? `radial-gradient(circle at 80% 0%, ${primary}, ${background} 115%)`
    : 'none';
  return `
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${fill}">
      <svg width="${IMAGE_SIZE * logoFraction}" viewBox="0 0 ${size} ${size}">
        <path d="${hullPath}" transform="${trailingHullTransform}" fill="${trailingHullColor}" />
        <path d="${hullPath}" transform="${leadingHullTransform}" fill="${foreground}" />
      </svg>
    </body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const image of IMAGES) {
    await page.setContent(createIconHtml(image));
    await page.screenshot({
      path: `assets/images/${image.name}.png`,
      omitBackground: !image.isOpaque,
    });
  }
  await browser.close();
}

void renderIcons();
