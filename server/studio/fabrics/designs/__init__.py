"""The print designs that `collection.csv` names in its `design` column."""

from studio.fabrics.designs.botanicals import BOTANICAL_DESIGNS
from studio.fabrics.designs.geometrics import GEOMETRIC_DESIGNS
from studio.fabrics.designs.stripes import STRIPE_DESIGNS

DESIGNS = STRIPE_DESIGNS | GEOMETRIC_DESIGNS | BOTANICAL_DESIGNS
