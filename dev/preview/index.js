import './preview.css';
import { startPreview } from './startPreview.js';

const MIN_DESKTOP_WIDTH = 600;

/** In an iframe, the window size that the app reads is that of a phone. */
function showPhoneFrame() {
  const frame = document.createElement('iframe');
  Object.assign(frame, { className: 'phone-frame', title: 'Ráfaga', src: window.location.href });
  document.body.replaceChildren(frame);
}

if (window === window.top && window.innerWidth >= MIN_DESKTOP_WIDTH) {
  showPhoneFrame();
} else {
  startPreview(window.rafagaPreviewOptions);
}
