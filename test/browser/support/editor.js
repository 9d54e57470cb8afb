/** The window editor's photo, driven in fractions of the photo's width and height. */
class EditorPage {
  constructor(page) {
    this.page = page;
    this.photo = page.getByTestId('editor-canvas').getByRole('img', { name: 'Your room photo' });
  }

  async locatePoint([x, y]) {
    const box = await this.photo.boundingBox();
    return { x: box.x + x * box.width, y: box.y + y * box.height };
  }

  /** Returns the point of the photo at the center of `locator`. */
  async findPoint(locator) {
    const [photo, box] = [await this.photo.boundingBox(), await locator.boundingBox()];
    return [
      (box.x + box.width / 2 - photo.x) / photo.width,
      (box.y + box.height / 2 - photo.y) / photo.height
    ];
  }

  /** Drags through `points` and keeps the pointer down. */
  async beginDrag(...points) {
    for (const [index, point] of points.entries()) {
      const { x, y } = await this.locatePoint(point);
      await this.page.mouse.move(x, y, { steps: 6 });
      if (index === 0) await this.page.mouse.down();
    }
  }

  async drag(...points) {
    await this.beginDrag(...points);
    await this.page.mouse.up();
  }
}

module.exports = { EditorPage };
