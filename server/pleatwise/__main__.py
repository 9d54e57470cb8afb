import sys

from pleatwise.cli import main

sys.exit(main())
