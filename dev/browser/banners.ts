const shownForMs = 6000;

/** Shows a system banner over the app, and returns the way to take it down early. */
export function showBanner(
  title: string,
  body: string,
  onTap?: () => void,
): () => void {
  const banner = document.createElement(onTap ? 'button' : 'output');
  const heading = document.createElement('strong');
  const dismiss = () => banner.remove();
  heading.textContent = title;
  banner.className = 'banner';
  banner.append(heading, body);
  banner.addEventListener('click', () => {
    dismiss();
    onTap?.();
  });
  document.getElementById('banners')?.prepend(banner);
  setTimeout(dismiss, shownForMs);
  return dismiss;
}
