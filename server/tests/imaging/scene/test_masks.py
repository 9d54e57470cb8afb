import cv2
import numpy as np

from pleatwise.imaging.scene.color_voting import ColorVoting, Thresholds
from pleatwise.imaging.scene.matting import create_matte
from pleatwise.imaging.scene.network import Prediction
from pleatwise.imaging.scene.regions import find_window_regions
from pleatwise.imaging.scene.resizing import resize_image


def create_prediction(column_ranges, probability=0.95):
    window, outline = np.zeros((2, 192, 256), np.float32)
    for left, right in column_ranges:
        window[50:130, left:right] = probability
        cv2.rectangle(outline, (left, 50), (right, 130), 1, 2)
    return Prediction(classes=None, window=window, outline=outline, fixture=None, shell=None)


def test_an_outline_separates_touching_windows():
    assert len(find_window_regions(create_prediction([(40, 100), (100, 160)]))) == 2


def test_a_whole_window_ranks_before_a_larger_clipped_one():
    main, _ = find_window_regions(create_prediction([(0, 70), (120, 180)]))

    assert main.mask[90, 150]


def test_an_uncertain_region_is_no_window():
    assert find_window_regions(create_prediction([(40, 100)], probability=0.5)) == []


def test_a_loose_mask_leaves_no_halo_around_a_lamp():
    lamp = np.zeros((960, 1280), np.uint8)
    cv2.fillPoly(lamp, [np.array([[560, 300], [720, 300], [780, 480], [500, 480]])], 1)
    lamp[480:800, 625:655] = 1
    photo = np.where(lamp[..., None], [70, 50, 40], [215, 210, 195]).astype(np.uint8)
    loose = cv2.GaussianBlur(cv2.dilate(lamp, np.ones((13, 13))).astype(np.float32), (0, 0), 10)

    image = resize_image(photo, (640, 480))
    inside = ColorVoting(image).segment_map(loose[2::5, 2::5], Thresholds(extent=0.5, seed=0.9))
    mask = create_matte(photo, image, inside)

    assert np.count_nonzero((mask > 127) != lamp) < 0.01 * lamp.sum()


def test_a_region_that_never_reaches_the_seed_threshold_is_dropped():
    image = np.full((120, 160, 3), 200, np.uint8)
    probability = np.zeros((120, 160), np.float32)
    for columns, value in [(slice(20, 50), 0.7), (slice(100, 130), 0.95)]:
        image[40:80, columns], probability[40:80, columns] = 60, value

    inside = ColorVoting(image).segment_map(probability, Thresholds(extent=0.5, seed=0.9))

    assert (inside[60, 35], inside[60, 115]) == (0, 1)
