"""Imports every model, so that foreign keys resolve and `metadata` is complete."""

from pleatwise.accounts import models as accounts
from pleatwise.catalog import models as catalog
from pleatwise.core import rate_limits
from pleatwise.core.database import Model
from pleatwise.generations import models as generations
from pleatwise.media import models as media
from pleatwise.projects import models as projects
from pleatwise.purchases import models as purchases
from pleatwise.quota import models as quota

MODEL_MODULES = (accounts, catalog, generations, media, projects, purchases, quota, rate_limits)

metadata = Model.metadata
