"""Offline tools that generate the bundled fabrics and sample rooms."""
