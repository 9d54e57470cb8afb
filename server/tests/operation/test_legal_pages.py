import pytest


@pytest.mark.parametrize("path", ["/legal/terms", "/legal/privacy"])
def test_page_names_the_operator_as_text(server, path):
    server.change_settings(operator_name="Drapes & <Co>")

    response = server.client.get(path)

    assert response.headers["Content-Type"].startswith("text/html")
    assert "Drapes &amp; &lt;Co&gt;" in response.text


def test_terms_state_the_configured_timeout(server):
    server.change_settings(generation_timeout_seconds=90)

    assert "90 seconds" in server.client.get("/legal/terms").text
