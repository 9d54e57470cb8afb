"""The three rooms. Each leaves the wall beside and above its window clear for drapery."""

from studio.rooms import decor, furniture, pictures, plants
from studio.rooms.garden import add_garden
from studio.rooms.materials import create_cloth, create_mottled, create_wood
from studio.rooms.meshes import place_at
from studio.rooms.shell import Window, add_camera, add_fill_light, add_shell
from studio.rooms.textiles import add_cushion, add_draped_cloth, add_pillow

OAK = "#B99468"
WALNUT = "#6F4B31"


def build_living_room() -> None:
    add_shell((-2.4, 2.4), Window(1.9, (0.68, 2.18), 3, (0.72,)), "#D8CFC0", "#B8966E")
    add_garden(seed=1)
    add_camera((0, -4.75, 1.08), yaw=0, focal_length_mm=31)
    add_fill_light(2.3, -2.7, yaw=72, watts=62)
    add_fill_light(-0.6, -5.4, yaw=0, watts=24)
    oak, walnut = create_wood(OAK), create_wood(WALNUT)

    with place_at(0, -1.95):
        decor.add_rug(3.3, 2.5, pictures.weave_rug("#D5C9B4 #A9694F #7C8791 #4F5B69", 1, 0.42))
    with place_at(-1.68, -1.45, yaw=82):
        furniture.add_sofa(2.05, 2, create_cloth("birch-weave", 1.5), walnut)
        add_draped_cloth(
            ((-1, 1), (-0.45, 0.3), 0.482),
            (-0.42, 0.06),
            (-0.78, 0.02),
            create_cloth("denim-linen"),
            radius=0.05,
            thickness=0.008,
            rumple=0.02,
        )
        with place_at(0.66, -0.08, 0.46, yaw=-42, pitch=-18):
            add_pillow(0.5, 0.48, create_cloth("clay-weave"))
        with place_at(0.36, -0.17, 0.46, yaw=-28, pitch=-22):
            add_pillow(0.43, 0.39, create_cloth("navy-ticking", 1))
        with place_at(-0.62, -0.06, 0.46, yaw=14, pitch=-20):
            add_pillow(0.48, 0.46, create_cloth("walnut-weave"))
    with place_at(-2.03, -0.3):
        decor.add_floor_lamp()
    with place_at(-2.4, -0.85, 1.62, yaw=90):
        landscape = pictures.paint_landscape("#E4DCCB #B9B9A8 #C09A6B #8A8A68 #4F5B55", 2)
        decor.add_painting(1.05, 0.8, landscape, OAK)
    with place_at(-0.2, -1.5):
        furniture.add_round_table(0.46, 0.38, oak, oak)
        with place_at(0.12, -0.14, 0.38, yaw=20):
            decor.add_books("#3E4C55 #D9CDB8")
            with place_at(z=0.06):
                decor.add_bowl(0.075, "#A8714F")
        with place_at(-0.16, 0.06, 0.38):
            decor.add_vase(0.075, 0.17, "#E6E0D3")
            plants.add_branches(plants.EUCALYPTUS, 6, 0.36, 0.2, seed=4, bare=0.5)
    with place_at(1.22, -1.05, 0.01, yaw=-42):
        furniture.add_armchair(create_cloth("tobacco-cord", 1), walnut)
        with place_at(0, 0.03, 0.41, pitch=-22):
            add_pillow(0.44, 0.3, create_cloth("linen-herringbone", 1), 0.13)
    with place_at(1.62, -1.62):
        travertine = create_mottled("#D9CDB9", 0.1, 25, 0.45)
        furniture.add_round_table(0.21, 0.42, travertine, travertine)
        with place_at(z=0.42, yaw=-25):
            decor.add_books("#8A5A44 #D9CFBC")
    with place_at(1.98, -0.45):
        plants.add_planter(0.2, 0.42, "#C9BBA5")
        with place_at(z=0.35):
            plants.add_branches(plants.FIG, 3, 1.6, 0.22, seed=2, bare=0.3)


def build_bedroom() -> None:
    add_shell((-1.95, 2.6), Window(1.55, (0.74, 2.18), 2, (0.5,)), "#B2BAB1", "#A98159")
    add_garden(seed=2)
    add_camera((1.6, -4.1, 1.12), yaw=30, focal_length_mm=29)
    add_fill_light(2.5, -2.7, yaw=80, watts=58)
    add_fill_light(0.2, -5.4, yaw=0, watts=24)
    oak, walnut = create_wood(OAK), create_wood(WALNUT)

    with place_at(-0.25, -1.85):
        decor.add_rug(2.6, 2.6, pictures.weave_rug("#DCD3C2 #B9A283 #A7A08F #857A6A", 2, 0.35))
    with place_at(-1.93, -1.72, yaw=90):
        sheets, throw = create_cloth("salt-linen"), create_cloth("walnut-weave")
        furniture.add_bed(create_cloth("mushroom-boucle", 1), sheets, throw, walnut)
        for x, width in ((-0.3, 0.5), (0.3, 0.51)):
            with place_at(x, -0.5, 0.54, pitch=-22):
                add_pillow(width, 0.46, create_cloth("clay-weave"))
        with place_at(0, -0.67, 0.58, pitch=-25):
            add_pillow(0.56, 0.3, create_cloth("madder-sprig", 0.8), 0.14)
    with place_at(-1.7, -0.5, yaw=90):
        furniture.add_cabinet((0.5, 0.42, 0.58), 1, 2, walnut)
        with place_at(0, 0.02, 0.58):
            decor.add_table_lamp("#D8C9B2")
    for y, colors, seed in (
        (-1.36, "#EBE3D3 #C99F7E #8A9480 #B87760", 1),
        (-2.02, "#EBE3D3 #8A9480 #D2B48C #5F6660", 5),
    ):
        with place_at(-1.95, y, 1.78, yaw=90):
            decor.add_painting(0.56, 0.72, pictures.paint_abstract(colors, seed), OAK)
    with place_at(0.56, -1.72, yaw=90):
        furniture.add_legs(0.5, 0.13, 0.36, oak)
        add_cushion((-0.6, 0.6), (-0.19, 0.19), (0.34, 0.45), create_cloth("ivory-boucle"))
        with place_at(0.25, 0, 0.455, yaw=-70):
            decor.add_books("#8C5B48 #E0D6C3")
    with place_at(1.32, -0.42):
        plants.add_planter(0.17, 0.36, "#B98563")
        with place_at(z=0.3):
            plants.add_branches(plants.OLIVE, 4, 0.8, 0.16, seed=3)


def build_dining_room() -> None:
    add_shell((-2.6, 2.15), Window(1.5, (0.6, 2.18), 2, (0.34, 0.66)), "#DCCBB8", "#8E6A48")
    add_garden(seed=3)
    add_camera((-1.45, -4.45, 1.15), yaw=-27, focal_length_mm=29)
    add_fill_light(-2.5, -2.9, yaw=-72, watts=58)
    add_fill_light(0, -5.4, yaw=0, watts=22)
    oak, walnut = create_wood(OAK), create_wood(WALNUT)

    with place_at(0.45, -1.75):
        decor.add_rug(2.3, 2.7, pictures.weave_rug("#C9C2B2 #51667C #8C9BA5 #A8795A", 3, 0.3))
    with place_at(0.68, -1.72, 0.01, yaw=90):
        furniture.add_dining_table(1.65, 0.9, oak)
        black, seat = create_wood("#33302D"), create_cloth("barley-weave", 1)
        for x, y, yaw in ((-0.36, 0.52, 4), (0.36, 0.6, -9), (-0.36, -0.5, 180), (0.36, -0.5, 177)):
            with place_at(x, y, yaw=yaw):
                furniture.add_dining_chair(seat, black)
        support = ((-0.81, 0.81), (-1, 1), 0.756)
        runner = create_cloth("french-stripe", 1)
        add_draped_cloth(
            support,
            (-1.05, 1.05),
            (-0.18, 0.18),
            runner,
            radius=0.025,
            thickness=0.002,
            rumple=0.002,
        )
        with place_at(0.1, 0, 0.757):
            decor.add_bowl(0.16, "#E8E3D8", "#E5B93C")
        for x, height in ((-0.25, 0.16), (-0.37, 0.11)):
            with place_at(x, 0.2 * x + 0.06, 0.757):
                decor.add_candlestick(height)
        with place_at(z=-0.01):
            decor.add_pendant(1.72, "#EDE8DD")
    with place_at(1.91, -1.2, yaw=-90):
        furniture.add_cabinet((1.6, 0.42, 0.82), 3, 1, walnut)
        with place_at(-0.55, 0, 0.82):
            decor.add_vase(0.11, 0.3, "#4F6470", 0.3)
            plants.add_branches(plants.EUCALYPTUS, 6, 0.78, 0.22, seed=6, bare=0.42)
        with place_at(0.05, 0, 0.82):
            decor.add_books("#D8CCB6 #6F7B62 #A8603F")
        with place_at(0.56, 0, 0.82):
            decor.add_table_lamp("#B9835F")
    with place_at(2.15, -1.3, 1.72, yaw=-90):
        landscape = pictures.paint_landscape("#DDE0DA #AEBBC0 #7F97A3 #C9BC9C #5B6F6A", 7)
        decor.add_painting(0.95, 0.72, landscape, WALNUT)
    with place_at(-1.4, -0.45):
        plants.add_planter(0.2, 0.4, "#DAD3C5")
        with place_at(z=0.34):
            plants.add_branches(plants.OLIVE, 4, 1.3, 0.15, seed=8, bare=0.42)


SCENE_BUILDERS = {
    "living-room": build_living_room,
    "bedroom": build_bedroom,
    "dining-room": build_dining_room,
}
