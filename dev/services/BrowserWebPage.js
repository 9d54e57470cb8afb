const FRAME_STYLE = { flex: 1, border: 0 };

/** Stand-in for services/WebPage.js. A frame cannot report a failure to load. */
export function BrowserWebPage({ url, title, onLoad }) {
  return <iframe src={url} title={title} onLoad={onLoad} style={FRAME_STYLE} />;
}
