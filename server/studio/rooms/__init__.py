"""Models and path-traces the sample rooms.

Units are meters. The window wall is the plane y = 0, the room lies at y < 0, and z is up.
Furniture is modeled at the origin, facing -y, and positioned with `meshes.place_at`.
"""
