import numpy as np
import pytest

from training.augmentation import LabelledImage, crop_image
from training.sampler import Sampler
from training.view import PASS_COUNT, Label, View, load_view, save_view


def create_labelled_image():
    """Return an image that is white on its window, with a yaw that rises to the right."""
    labels = np.zeros((len(Label), 240, 320), np.uint8)
    labels[Label.WINDOW, 60:180, 90:170] = 1
    labels[Label.YAW] = np.linspace(0, 255, 320)
    return LabelledImage(np.dstack([labels[Label.WINDOW] * 255] * 3), labels, is_real=False)


@pytest.mark.parametrize("seed", range(6))
def test_a_crop_keeps_labels_aligned_with_pixels(seed):
    crop = crop_image(Sampler(seed), create_labelled_image(), (224, 160))

    is_white = crop.image[::2, ::2, 0] > 127
    assert (is_white == crop.labels[Label.WINDOW]).mean() > 0.98


@pytest.mark.parametrize("seed", range(6))
def test_mirroring_negates_the_yaw(seed):
    yaw = crop_image(Sampler(seed), create_labelled_image(), (224, 160)).labels[Label.YAW]

    assert yaw[0, 0] < yaw[0, -1]


def test_a_saved_view_keeps_its_light_levels(tmp_path):
    passes = np.random.default_rng(0).uniform(0.05, 3, (PASS_COUNT, 6, 8))
    save_view(View(passes, np.zeros((len(Label), 6, 8), np.uint8)), tmp_path / "view.npy")

    assert load_view(tmp_path / "view.npy").passes == pytest.approx(passes, rel=0.05)
