import numpy as np
import pytest

from pleatwise.imaging.color import decode_srgb, encode_srgb, parse_hex_color


def test_encoding_inverts_decoding_for_every_value():
    values = np.arange(256, dtype=np.uint8)
    assert np.array_equal(encode_srgb(decode_srgb(values)), values)


def test_middle_gray_decodes_to_its_standard_value():
    assert decode_srgb(np.array([128], np.uint8))[0] == pytest.approx(0.21586, abs=1e-5)


def test_encoding_clips_values_out_of_range():
    assert encode_srgb(np.array([-0.5, 7.0])).tolist() == [0, 255]


def test_hex_color_is_parsed_as_rgb():
    assert parse_hex_color("#1F3A5C").tolist() == [31, 58, 92]
